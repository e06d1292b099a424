import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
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

test('a package logged under the wrong unit goes to the right one, with an alert', async () => {
  const wrong = await server.addHome();
  const right = await server.addResident(await server.addUnit(wrong.condominium));
  const parcel = await receive(wrong);
  await parcel.update({ unit_id: right.unit_id });
  expect([await alerted(right), await allItems(wrong.api, '/packages')]).toEqual([[parcel.id], []]);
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
