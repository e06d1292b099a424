import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { followTopic } from '../../testing/changes.ts';
import { allItems, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const draft = ({ condominium }, fields = {}) => ({
  condominium_id: condominium.id,
  sender_role: 'manager',
  subject: 'Assembleia',
  body: 'Terça, às 19h.',
  ...fields,
});
const send = (home, fields?) => server.put('messages', draft(home, fields));
const subjects = async ({ api }, path = '/messages') =>
  (await allItems(api, path)).map(({ subject }) => subject);
const alerted = async ({ api }) =>
  (await allItems(api, '/alerts?type=message')).map(({ body }) => body).sort();

test('a message reaches its whole condominium, or the one unit that it names', async () => {
  const [home, elsewhere] = [await server.addHome(), await server.addHome()];
  const neighbour = await server.addResident(await server.addUnit(home.condominium));
  const general = await send(home, { subject: 'All' });
  const direct = await send(home, { subject: 'One', unit_id: home.unit.id });
  for (const [reader, expected] of [
    [home, ['All', 'One']],
    [neighbour, ['All']],
    [elsewhere, []],
  ]) {
    expect((await subjects(reader)).sort()).toEqual(expected);
    expect(await alerted(reader)).toEqual(expected);
  }
  expect((await neighbour.api.get(`/messages/${direct.id}`)).status).toBe(404);
  expect((await elsewhere.api.get(`/messages/${general.id}`)).status).toBe(404);
});

test('a thread is one role, and threads are ordered by their latest message', async () => {
  const home = await server.addHome();
  for (const [day, sender_role] of ['janitor', 'doorman', 'janitor'].entries())
    await send(home, { sender_role, subject: `${sender_role} ${day}`, sent_at: `2026-03-1${day}T10:00` });
  expect(await subjects(home, '/messages?sender_role=janitor&limit=1')).toEqual(['janitor 2', 'janitor 0']);
  expect(await subjects(home, '/messages/threads')).toEqual(['janitor 2', 'doorman 1']);
});

test('sending it again, at once or corrected, raises no second alert and keeps its time', async () => {
  const home = await server.addHome();
  const id = randomUUID();
  const [message] = await Promise.all([1, 2, 3].map(() => send(home, { id })));
  server.clock.advance(5_000);
  await message.update({ body: 'Quarta, às 19h.' });
  expect(await alerted(home)).toHaveLength(1);
  expect(await ok(home.api.get(`/messages/${id}`))).toMatchObject({
    body: 'Quarta, às 19h.',
    sent_at: message.sent_at,
  });
});

test('a message over seven days old is kept without an alert', async () => {
  const home = await server.addHome();
  server.clock.set('2026-03-17T12:00:00Z');
  await send(home, { subject: 'Just in time', sent_at: '2026-03-10T09:00' });
  await send(home, { subject: 'Old', sent_at: '2026-03-10T08:59:59' });
  expect([await subjects(home), await alerted(home)]).toEqual([['Just in time', 'Old'], ['Just in time']]);
});

test("the unit's messages from before moving in are neither shown nor alerted", async () => {
  const home = await server.addHome({ resident: { moved_in_on: '2026-03-10' } });
  server.clock.set('2026-03-11T12:00:00Z');
  const unit_id = home.unit.id;
  const hidden = await send(home, { unit_id, subject: 'Before', sent_at: '2026-03-09T23:59:59.999' });
  await send(home, { unit_id, subject: 'After', sent_at: '2026-03-10T00:00' });
  await send(home, { subject: 'Everyone', sent_at: '2026-03-09T08:00' });
  expect(await subjects(home)).toEqual(['After', 'Everyone']);
  expect(await alerted(home)).toEqual(['After', 'Everyone']);
  expect((await home.api.get(`/messages/${hidden.id}`)).status).toBe(404);
});

test('a bad message is refused by field, and a private one cannot be made public', async () => {
  const [home, elsewhere] = [await server.addHome(), await server.addHome()];
  const direct = await send(home, { unit_id: home.unit.id });
  for (const [id, fields] of [
    [randomUUID(), { unit_id: elsewhere.unit.id }],
    [randomUUID(), { condominium_id: randomUUID() }],
    [randomUUID(), { sender_role: 'neighbour' }],
    [randomUUID(), { sent_at: '2199-01-01T00:00' }],
    [direct.id, { unit_id: null }],
  ]) {
    const { status, body } = await server.provider.put(`/messages/${id}`, draft(home, fields));
    expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(fields)]);
  }
});

test('a correction reaches the open apps and the alert, which stays read', async () => {
  const home = await server.addHome();
  const [told, inboxTold] = await Promise.all(
    ['messages', 'alerts'].map((topic) => followTopic(server, home, topic)),
  );
  const message = await send(home, { subject: 'Sem água na terça' });
  await ok(home.api.post('/alerts/read-all'));
  await message.update({ subject: 'Sem água na quarta', sender_role: 'janitor' });
  expect(await ok(home.api.get('/alerts'))).toMatchObject({
    items: [{ title: 'Message from the janitor', body: 'Sem água na quarta' }],
    unread_count: 0,
  });
  await Promise.all([told(2), inboxTold(1)]);
});

test('an unknown field is refused where the message would reach every unit, and ignored where it names one', async () => {
  const home = await server.addHome();
  const { id } = home.unit;
  for (const [name, rest] of [['unitId'], ['unit_id '], ['unit'], ['Unit_ID', { unit_id: null }]]) {
    const sent = draft(home, { [name]: id, ...rest });
    const { status, body } = await server.provider.put(`/messages/${randomUUID()}`, sent);
    expect([status, body.fields]).toEqual([
      422,
      { [name]: expect.stringMatching(/every unit|todas as unidades/) },
    ]);
  }
  expect(await subjects(home)).toEqual([]);
  await send(home, { unit_id: id, priority: 'high' });
  expect(await subjects(home)).toEqual(['Assembleia']);
});
