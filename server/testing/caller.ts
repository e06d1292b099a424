import { once } from 'node:events';
import WebSocket from 'ws';

/** Calls the API over real HTTP. Replies come back as `{status, body, headers}`, with JSON parsed and files as bytes. */
export function createCaller(url, headers = {}) {
  const call = async (method, path, body, moreHeaders = {}) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers, ...moreHeaders },
      body: isJson ? JSON.stringify(body) : body,
    });
    const repliedJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: repliedJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  };
  return {
    call,
    get: (path, moreHeaders?) => call('GET', path, undefined, moreHeaders),
    post: (path, body?, moreHeaders?) => call('POST', path, body, moreHeaders),
    put: (path, body) => call('PUT', path, body),
    patch: (path, body) => call('PATCH', path, body),
    delete: (path) => call('DELETE', path),
  };
}

/** The body of a reply that must have succeeded. */
export async function ok(pending) {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Every item of a paged list. */
export async function allItems(api, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(api.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.next_cursor;
  }
  return items;
}

/** An open socket that collects its frames. `closed` resolves to the close code. */
export async function openSocket(url, headers = {}) {
  const socket = new WebSocket(url.replace(/^http/, 'ws'), { headers });
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data.toString())));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return { socket, frames, closed };
}
