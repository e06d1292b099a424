import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, get } from 'node:http';
import { test } from 'node:test';
import { createDevProxy } from './proxy.mjs';

async function listen(t, server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  return `http://127.0.0.1:${server.address().port}`;
}

/** Answers a request, or an upgrade, with its own name and the path that it was asked for. */
const echo = (name) =>
  createServer(({ url }, response) => response.end(`${name} ${url}`)).on('upgrade', ({ url }, socket) =>
    socket
      .resume()
      .on('end', socket.end)
      .on('error', socket.destroy)
      .write(
        `HTTP/1.1 101 Switching Protocols\r\nConnection: Upgrade\r\nUpgrade: websocket\r\nReached: ${name} ${url}\r\n\r\n`,
      ),
  );

async function upgrade(url) {
  const request = get(url, { headers: { connection: 'Upgrade', upgrade: 'websocket' } });
  const [{ headers }, socket] = await once(request, 'upgrade');
  // As a tab that reloads does.
  socket.resetAndDestroy();
  return headers.reached;
}

test("the app's routes and the API's stay apart, for requests and for sockets", async (t) => {
  const [serverUrl, metroUrl] = [await listen(t, echo('server')), await listen(t, echo('metro'))];
  const url = await listen(t, createDevProxy({ serverUrl, metroUrl }));
  const text = async (path) => (await fetch(url + path)).text();

  assert.equal(await text('/visitors'), 'metro /visitors');
  assert.equal(await text('/api/visitors?limit=1'), 'server /visitors?limit=1');
  assert.equal(await upgrade(`${url}/hot`), 'metro /hot');
  assert.equal(await upgrade(`${url}/api/ws?token=t`), 'server /ws?token=t');
});

test('while the server restarts, a request gets 503 and a socket is closed', async (t) => {
  const stopped = echo('server');
  const serverUrl = await listen(t, stopped);
  const url = await listen(t, createDevProxy({ serverUrl, metroUrl: await listen(t, echo('metro')) }));
  await once(stopped.close(), 'close');

  assert.equal((await fetch(`${url}/api/health`)).status, 503);
  await assert.rejects(upgrade(`${url}/api/ws`));
  assert.equal((await fetch(url)).status, 200);
});
