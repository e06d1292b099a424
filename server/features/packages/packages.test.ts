import { randomUUID } from 'node:crypto';
import { hourMs } from '@concierge/rules';
import { expect, test } from 'vitest';
import { followTopic } from '../../testing/changes.ts';
import { allItems, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const receive = ({ unit }, fields = {}) =>
  server.put('packages', {
    unit_id: unit.id,
    carrier: 'Correios',
    received_at: '2026-03-10T14:00',
    ...fields,
  });
const alerted = async ({ api }) =>
  (await allItems(api, '/alerts?type=package_arrived')).map(({ ref_id }) => ref_id);

test('each resident of the unit is alerted once, however often it is sent', async () => {
  const home = await server.addHome();
  const housemate = await server.addResident(home.unit);
  const neighbour = await server.addResident(await server.addUnit(home.condominium));
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => receive(home, { id })));
  expect(await Promise.all([home, housemate, neighbour].map(alerted))).toEqual([[id], [id], []]);
  expect((await neighbour.api.get(`/packages/${id}`)).status).toBe(404);
});

test('a collected package raises no alert, and a late retry of its arrival leaves it collected', async () => {
  const home = await server.addHome();
  const { id } = await receive(home, { picked_up_at: '2026-03-10T19:00' });
  await receive(home, { id });
  expect(await ok(home.api.get(`/packages/${id}`))).toMatchObject({
    picked_up_at: '2026-03-10T22:00:00.000Z',
  });
  expect(await alerted(home)).toEqual([]);
  expect(await receive(home, { id, picked_up_at: null })).toMatchObject({ picked_up_at: null });
});

test("a package moved to the right unit alerts it, and withdraws the wrong unit's alert without deleting it", async () => {
  const wrong = await server.addHome();
  const right = await server.addResident(await server.addUnit(wrong.condominium));
  const parcel = await receive(wrong);
  const [{ id }] = await allItems(wrong.api, '/alerts');
  const listeners = [
    await followTopic(server, wrong, 'alerts'),
    await followTopic(server, wrong, 'packages'),
    await followTopic(server, right, 'packages'),
  ];
  await parcel.update({ unit_id: right.unit_id });
  expect([await alerted(right), await allItems(wrong.api, '/packages')]).toEqual([[parcel.id], []]);
  expect(await ok(wrong.api.get('/alerts'))).toMatchObject({ items: [], unread_count: 0 });
  expect(await server.db.selectFrom('alerts').select('id').where('id', '=', id).execute()).toHaveLength(1);
  for (const told of listeners) await told(1);

  await parcel.update({ unit_id: wrong.unit.id });
  expect([await alerted(wrong), await alerted(right)]).toEqual([[parcel.id], []]);
});

test('the alert follows a collection, and one that was recorded by mistake', async () => {
  const home = await server.addHome();
  const told = await followTopic(server, home, 'packages');
  const bodies = async () => (await allItems(home.api, '/alerts')).map(({ body }) => body);
  const parcel = await receive(home, { picked_up_at: '2026-03-10T15:00' });
  await parcel.update({ picked_up_at: null });
  expect(await bodies()).toEqual(['A package (Correios) is waiting for you at the concierge.']);
  await parcel.update({ carrier: 'Jadlog', picked_up_at: '2026-03-10T19:00' });
  expect(await bodies()).toEqual(['The package (Jadlog) has been collected.']);
  await parcel.update({ picked_up_at: null });
  expect(await bodies()).toEqual(['A package (Correios) is waiting for you at the concierge.']);
  await told(4);
});

test('packages from before moving in are neither shown nor alerted', async () => {
  const home = await server.addHome({ resident: { moved_in_on: '2026-03-10' } });
  await receive(home, { received_at: '2026-03-09T23:59' });
  const { id } = await receive(home, { received_at: '2026-03-10T00:00' });
  expect([await allItems(home.api, '/packages'), await alerted(home)]).toMatchObject([[{ id }], [id]]);
});

test.each([
  [{ picked_up_at: '2026-03-10T13:59' }],
  [{ received_at: '2199-01-01T00:00' }],
  [{ unit_id: randomUUID() }],
])('a bad field is refused by name (%#)', async (fields) => {
  const { unit } = await server.addHome();
  const parcel = { unit_id: unit.id, received_at: '2026-03-10T14:00', ...fields };
  const { status, body } = await server.provider.put(`/packages/${randomUUID()}`, parcel);
  expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(fields)]);
});

test("on a day of handover, the newcomer gets nothing of the leaving household's packages and messages", async () => {
  server.clock.set('2026-03-10T08:00-03:00');
  const { condominium, unit, resident: leaver } = await server.addHome();
  async function deliver(name) {
    server.clock.advance(hourMs);
    await server.put('packages', { unit_id: unit.id, carrier: name });
    const to = { condominium_id: condominium.id, unit_id: unit.id };
    await server.put('messages', { ...to, sender_role: 'doorman', subject: name, body: 'Na portaria.' });
    server.clock.advance(hourMs);
  }
  await deliver('Morning');
  await leaver.update({ moved_out: true });
  const { api } = await server.addResident(unit, { document: '99988877766', moved_in_on: '2026-03-10' });
  await deliver('Afternoon');
  expect(await allItems(api, '/packages')).toMatchObject([{ carrier: 'Afternoon' }]);
  expect(await allItems(api, '/messages')).toMatchObject([{ subject: 'Afternoon' }]);
  expect(await allItems(api, '/messages/threads')).toMatchObject([{ subject: 'Afternoon' }]);
  expect(await allItems(api, '/alerts')).toHaveLength(2);
});
