import { minuteMs } from '@concierge/rules';
import { expect, test } from 'vitest';
import { ok, openSocket } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';
import { maxSocketsPerAccount } from './hub.ts';

const server = await serverForFile();
const connect = (secret) => openSocket(`${server.url}/ws?token=${secret}`, { 'accept-language': 'en' });
const ticketOf = async ({ api }) => (await ok(api.post('/ws-tickets'))).ticket;

async function raiseAlert({ condominium, unit }) {
  const { serial } = await server.addRemote(unit);
  await ok(server.reportBattery(condominium, [{ serial, at: new Date(), battery_pct: 15 }]));
}

test("a token's socket gets whole alerts for all of the account's enabled units, and no others", async () => {
  const home = await server.addHome();
  const { frames } = await connect(home.resident.token);
  const beach = await server.addHome({ resident: { email: home.resident.email } });
  for (const place of [await server.addHome(), home, beach]) await raiseAlert(place);
  await expect.poll(() => frames.length).toBe(2);
  const alertOf = async ({ api }) => ({ type: 'alert', alert: (await ok(api.get('/alerts'))).items[0] });
  expect(frames).toEqual([await alertOf(home), await alertOf(beach)]);
});

test("a ticket's socket gets ids only, and hears of reads", async () => {
  const home = await server.addHome();
  const { frames, socket } = await connect(await ticketOf(home));
  await expect.poll(() => frames).toContainEqual({ type: 'ready' });
  await raiseAlert(home);
  const [{ id, resident_id }] = (await ok(home.api.get('/alerts'))).items;
  await home.api.patch(`/alerts/${id}`, { read: true });
  await expect
    .poll(() => frames.filter(({ type }) => type !== 'changed').slice(-2))
    .toEqual([
      { type: 'alert', alert: { id, resident_id } },
      { type: 'alerts_read', resident_id },
    ]);
  socket.send('{"type":"ping"}');
  await expect.poll(() => frames.at(-1)).toEqual({ type: 'pong' });
});

test('a ticket works once, for a minute, and only for the socket', async () => {
  const home = await server.addHome();
  const [used, late] = [await ticketOf(home), await ticketOf(home)];
  expect((await server.callerFor(used).get('/me')).status).toBe(401);
  await connect(used);
  await expect(connect(used)).rejects.toThrow('401');
  server.clock.advance(minuteMs);
  await expect(connect(late)).rejects.toThrow('401');
  await expect(connect('')).rejects.toThrow('401');
});

test.each([
  ['sign-out', (home) => home.api.post('/auth/sign-out'), 4401],
  ['a move-out', (home) => home.resident.update({ moved_out: true }), 4403],
  ['a suspension', (home) => home.condominium.update({ status: 'suspended' }), 4403],
  ['losing the identifier', (home) => home.resident.update({ email: 'other@example.com' }), 4401],
])('%s closes the socket and refuses a new one', async (_name, endAccess, code) => {
  const home = await server.addHome();
  const { closed } = await connect(home.resident.token);
  await endAccess(home);
  expect(await closed).toBe(code);
  await expect(connect(home.resident.token)).rejects.toThrow(String(code - 4000));
});

test('one socket too many replaces the oldest', async () => {
  const { resident } = await server.addHome();
  const oldest = await connect(resident.token);
  for (let count = 0; count < maxSocketsPerAccount; count++) await connect(resident.token);
  expect(await oldest.closed).toBe(4429);
});

test('a server that may have missed events asks its residents to reconnect', async () => {
  const { closed } = await connect(await ticketOf(await server.addHome()));
  server.context.events.emit('gap');
  expect(await closed).toBe(1012);
});
