import { createServer } from 'node:http';
import { createProxyServer } from 'http-proxy-3';

/**
 * Gives the browser one address for Metro and the server. Under Metro the app's routes start at `/`, where `/visitors`
 * is a path of the API too, so the API is put under `/api`, where device/serverUrl.web.ts looks for it.
 */
export function createDevProxy({ serverUrl, metroUrl }) {
  const proxy = createProxyServer();
  // Each reload of a tab and each restart of the server breaks connections, and an unheard error would end the process.
  proxy.on('error', () => {});

  function route(request) {
    if (!request.url.startsWith('/api/')) return { target: metroUrl };
    request.url = request.url.slice('/api'.length);
    return { target: serverUrl };
  }

  return createServer((request, response) =>
    proxy.web(request, response, route(request), () => {
      if (response.headersSent) return response.destroy();
      // A tab that was opened too early loads again by itself.
      response.writeHead(503, { 'content-type': 'text/plain', refresh: '1' }).end('Starting…');
    }),
  ).on('upgrade', (request, socket, head) =>
    proxy.ws(request, socket, head, route(request), () => socket.destroy()),
  );
}
