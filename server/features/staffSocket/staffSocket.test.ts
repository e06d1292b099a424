import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { ok, openSocket, testProviderKey } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const url = `${server.url}/provider/ws`;
const press = ({ api }) => ok(api.post('/panic', { lat: -23.5, lng: -46.6 }));
const advance = ({ id }, status) => ok(server.provider.patch(`/panic-events/${id}`, { status }));

async function openConsole() {
  const opened = await openSocket(url, { authorization: `Bearer ${testProviderKey}` });
  onTestFinished(() => opened.socket.close());
  await expect.poll(() => opened.frames.some(({ type }) => type === 'ready')).toBe(true);
  const panics = () => opened.frames.flatMap(({ panic }) => panic ?? []);
  return {
    ...opened,
    panics,
    statusesOf: ({ id }) =>
      panics()
        .filter((panic) => panic.id === id)
        .map(({ status }) => status),
  };
}

const newTicket = async (api) => (await ok(api.post('/ws-tickets'))).ticket;

test("the provider's key opens it in the header, and never in the query", async () => {
  const { resident } = await server.addHome();
  for (const token of ['', 'wrong', resident.token]) {
    await expect(openSocket(`${url}?token=${token}`)).rejects.toThrow('401');
    await expect(openSocket(url, { authorization: `Bearer ${token}` })).rejects.toThrow('401');
  }
  await expect(openSocket(`${url}?token=${testProviderKey}`)).rejects.toThrow('401');
});

test("a console's ticket opens it once, within a minute, and nothing else", async () => {
  const { api } = await server.addHome();
  const [ticket, late] = [await newTicket(server.provider), await newTicket(server.provider)];
  await expect(openSocket(`${url}?token=${await newTicket(api)}`)).rejects.toThrow('401');
  await expect(openSocket(`${server.url}/ws?token=${ticket}`)).rejects.toThrow('401');
  expect((await server.callerFor(ticket).get('/provider/residents')).status).toBe(401);

  const { frames, socket } = await openSocket(`${url}?token=${ticket}`);
  await expect.poll(() => frames).toContainEqual({ type: 'ready' });
  socket.close();
  await expect(openSocket(`${url}?token=${ticket}`)).rejects.toThrow('401');
  server.clock.advance(60_000);
  await expect(openSocket(`${url}?token=${late}`)).rejects.toThrow('401');
});

test('every console hears of an alarm, whole, and of each move', async () => {
  const consoles = [await openConsole(), await openConsole()];
  const alarm = await press(await server.addHome());
  const panic = await ok(server.provider.get(`/panic-events/${alarm.id}`));
  for (const { frames } of consoles) await expect.poll(() => frames.at(-1)).toEqual({ type: 'panic', panic });
  await advance(alarm, 'closed');
  for (const { statusesOf } of consoles)
    await expect.poll(() => statusesOf(alarm)).toEqual(['sent', 'closed']);
});

test('a console that connects is told of the alarms that are not closed', async () => {
  const alarms = [];
  for (let count = 0; count < 3; count++) alarms.push(await press(await server.addHome()));
  await advance(alarms[1], 'acknowledged');
  await advance(alarms[2], 'closed');
  const { statusesOf } = await openConsole();
  expect(statusesOf(alarms[0])).toEqual(['sent']);
  expect(statusesOf(alarms[1])).toEqual(['acknowledged']);
  expect(statusesOf(alarms[2])).not.toContain('sent');
});

test('no alarm is missed by consoles that connect while alarms are raised', async () => {
  const homes = [];
  for (let count = 0; count < 8; count++) homes.push(await server.addHome());
  const pairs = await Promise.all(homes.map((home) => Promise.all([press(home), openConsole()])));
  for (const [, { panics }] of pairs)
    await expect
      .poll(() => panics().map(({ id }) => id))
      .toEqual(expect.arrayContaining(pairs.map(([{ id }]) => id)));
});

test('a change to a list is told by its name and id', async () => {
  const { api, resident } = await server.addHome();
  const { frames } = await openConsole();
  await ok(api.patch('/me', { name: 'Ana R. Souza' }));
  await expect
    .poll(() => frames)
    .toContainEqual({ type: 'list_changed', list: 'residents', id: resident.id });
});

test('a server that may have missed events asks its consoles to reconnect', async () => {
  const { closed } = await openConsole();
  server.context.events.emit('gap');
  expect(await closed).toBe(1012);
});

test('a long list of open alarms arrives whole', async () => {
  const { resident, unit } = await server.addHome();
  const alarm = {
    resident_id: resident.id,
    unit_id: unit.id,
    status: 'acknowledged',
    created_at: new Date(),
  };
  const alarms = Array.from({ length: 2_000 }, () => ({ ...alarm, id: randomUUID() }));
  await server.db.insertInto('panic_events').values(alarms).execute();
  const { panics } = await openConsole();
  expect(panics().filter(({ unit_id }) => unit_id === unit.id)).toHaveLength(2_000);
});
