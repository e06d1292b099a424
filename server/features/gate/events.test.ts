import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { allItems, homeWithGate } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const stays = async (api) =>
  (await allItems(api, '/visit-records')).map(({ state, minutes }) => minutes ?? state).reverse();

test('bad rows are rejected by index, replays are ignored and the rest is kept', async () => {
  const { api, addVisitor, event, report } = await homeWithGate(server);
  const elsewhere = await homeWithGate(server);
  const visitor = await addVisitor();
  await api.delete(`/visitors/${visitor.id}`);
  const good = event(visitor, 'in', '2026-03-20T12:05', { id: 'catraca/1 nº 7' });
  const bad = [
    ['at', '2026-03-20T12:05:01'],
    ['at', 'ontem'],
    ['direction', 'up'],
    ['method', 'key'],
    ['at', '2000-01-01T00:00'],
    ['unit', 'Bloco Z 1'],
    ['unit_id', elsewhere.unit.id],
    ['visitor_id', (await elsewhere.addVisitor()).id],
    ['visitor_id', randomUUID()],
  ];
  const rows = bad.map(([field, value]) => ({ ...good, unit_id: null, [field]: value }));
  const reply = await report([...rows, { ...good, visitor_id: null }, good, good]);
  expect(reply).toMatchObject({ accepted: 1, ignored: 1 });
  expect(reply.rejected.map(({ index, reason }) => [index, reason.split(':')[0]])).toEqual(
    [...bad.map(([field]) => field), 'person_name'].map((field, index) => [index, field]),
  );
  expect(reply.rejected[0].reason).toContain('5 minutes, 1 second ahead');
  expect(await stays(api)).toEqual(['inside']);
  expect((await elsewhere.report([elsewhere.event('Ana', 'in', good.at, { id: good.id })])).accepted).toBe(1);
});

test("an event that names a neighbour's visitor is filed under the neighbour", async () => {
  const { api, condominium, addVisitor, stay } = await homeWithGate(server);
  const neighbour = await server.addResident(await server.addUnit(condominium));
  await stay(await addVisitor({ unit_id: neighbour.unit_id }), '2026-03-20T10:00');
  expect(await allItems(api, '/access-logs')).toEqual([]);
  expect(await stays(neighbour.api)).toEqual(['inside']);
});

test.each(['20260319T100000', '20260319T100000-0300', '2026-03-19t13:00:00z', '2026-03-19T10:00:00,000'])(
  '%s is ISO 8601 too',
  async (at) => {
    const { get, event, report } = await homeWithGate(server);
    await report([event('Rui', 'in', at)]);
    expect((await get('/access-logs')).items).toMatchObject([{ at: '2026-03-19T13:00:00.000Z' }]);
  },
);
