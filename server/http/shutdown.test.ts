import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { ok, openSocket } from '../testing/index.ts';
import { byPhone, prepareServe, startServe } from '../testing/process.ts';

/** A request that the server has begun, and whose body it is waiting for. */
async function beginRequest({ url }, token) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const pending = request(`${url}/me`, { method: 'PATCH', headers }).on('error', () => {});
  await once(pending, 'continue');
  return pending;
}

test('SIGTERM, even twice, finishes requests in flight, closes sockets and outlasts stuck clients', async () => {
  const setup = await prepareServe();
  const server = await startServe(setup);
  const { token } = (await server.addHome({ resident: byPhone() })).resident;
  const listening = await openSocket(`${server.url}/ws?token=${token}`);
  (await openSocket(`${server.url}/ws?token=${token}`)).socket.pause();
  await once(
    connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {}),
    'connect',
  );
  await beginRequest(server, token);
  const inFlight = await beginRequest(server, token);

  server.stop();
  expect(await listening.closed).toBe(1012);
  server.stop();
  const [reply] = await once(inFlight.end(JSON.stringify({ name: 'Ana Lima' })), 'response');
  expect(reply.statusCode).toBe(200);
  expect((await server.ended).code).toBe(0);

  const restarted = await startServe(setup);
  expect((await ok(restarted.callerFor(token).get('/me'))).residents[0].name).toBe('Ana Lima');
});
