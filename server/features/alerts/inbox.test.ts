import { expect, test } from 'vitest';
import { allItems, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();

async function homeWithAlerts(count) {
  server.clock.set('2026-03-10T12:00Z');
  const home = await server.addHome();
  const housemate = await server.addResident(home.unit);
  for (let made = 0; made < count; made++) {
    server.clock.advance(1000);
    const { serial } = await server.addRemote(home.unit);
    await server.reportBattery(home.condominium, [{ serial, at: server.clock.now(), battery_pct: made }]);
  }
  return { ...home, housemate, alerts: await allItems(home.api, '/alerts?limit=2') };
}

test('the inbox pages newest first and filters by type', async () => {
  const { api, alerts } = await homeWithAlerts(3);
  expect(alerts.map(({ body }) => /(\d+)%/.exec(body)[1])).toEqual(['2', '1', '0']);
  expect(await ok(api.get('/alerts?type=message'))).toEqual({
    items: [],
    next_cursor: null,
    unread_count: 3,
    unread_by_type: { remote_battery_low: 3 },
  });
});

test('reading is per resident, and keeps its first time', async () => {
  const { api, alerts, housemate } = await homeWithAlerts(2);
  const { read_at } = await ok(api.patch(`/alerts/${alerts[0].id}`, { read: true }));
  server.clock.advance(1000);
  expect(await ok(api.patch(`/alerts/${alerts[0].id}`, { read: true }))).toMatchObject({ read_at });
  expect(await ok(api.get('/alerts?unread=true'))).toMatchObject({
    items: [{ id: alerts[1].id }],
    unread_count: 1,
  });
  expect((await housemate.api.patch(`/alerts/${alerts[1].id}`, { read: true })).status).toBe(404);
  expect((await ok(housemate.api.get('/alerts'))).unread_count).toBe(2);
});

test('mark all read spares alerts that the reader has not seen yet', async () => {
  const { api, alerts } = await homeWithAlerts(3);
  await ok(api.post('/alerts/read-all', { up_to: alerts[1].created_at }));
  expect((await ok(api.get('/alerts?unread=true'))).items).toMatchObject([{ id: alerts[0].id }]);
  await ok(api.post('/alerts/read-all'));
  expect((await ok(api.get('/alerts'))).unread_count).toBe(0);
});

test('mark all read can keep to one type', async () => {
  const { api, unit } = await homeWithAlerts(2);
  await server.put('packages', { unit_id: unit.id });
  await ok(api.post('/alerts/read-all', { type: 'remote_battery_low' }));
  const { unread_count, unread_by_type } = await ok(api.get('/alerts'));
  expect([unread_count, unread_by_type]).toEqual([1, { package_arrived: 1 }]);
});

test("a resident who moves to another unit leaves the old unit's alerts behind", async () => {
  const { condominium, unit, resident, api } = await server.addHome();
  const parcel = await server.put('packages', { unit_id: unit.id });
  const [old] = await allItems(api, '/alerts');

  const next = await server.addUnit(condominium);
  await resident.update({ unit_id: next.id });
  expect(await ok(api.get('/alerts'))).toMatchObject({ items: [], unread_count: 0 });
  expect((await api.get(`/alerts/${old.id}`)).status).toBe(404);
  expect((await api.patch(`/alerts/${old.id}`, { read: true })).status).toBe(404);

  await parcel.update({ unit_id: next.id });
  expect(await ok(api.get('/alerts'))).toMatchObject({ items: [{ ref_id: parcel.id }], unread_count: 1 });
});

test.each([
  ['pt;q=0.4, en-GB;q=0.9', 'Remote battery low'],
  ['en;q=0', 'Controle com bateria fraca'],
])('Accept-Language: %s is read by its weights', async (header, title) => {
  const { api } = await homeWithAlerts(1);
  expect((await ok(api.get('/alerts', { 'accept-language': header }))).items).toMatchObject([{ title }]);
});
