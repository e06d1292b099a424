import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { allItems, homeWithGate } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const stays = async (api) =>
  (await allItems(api, '/visit-records')).map(({ state, minutes }) => minutes ?? state).reverse();

test.each([
  ['the inner gate starts no visit', 'in 20T08:00, in 20T08:10, out 20T09:00', [60]],
  ['an entry just past ten minutes does', 'in 20T08:00, in 20T08:10:00.001, out 20T09:00', ['no_exit', 49]],
  [
    'ten minutes count from the start of the visit',
    'in 20T08:00, in 20T08:06, in 20T08:12, in 20T08:18',
    ['no_exit', 'inside'],
  ],
  ['an entry after an exit is a new visit', 'in 20T08:00, out 20T08:02, in 20T08:04', [2, 'inside']],
  ['the second exit closes nothing', 'in 20T08:00, out 20T09:00, out 20T09:01', [60]],
  ['an exit alone is no visit', 'out 20T09:00', []],
  ['the entry comes first on a tie', 'out 20T08:00, in 20T08:00', [0]],
  [
    'an exit closes only the latest visit',
    'in 18T08:00, in 19T08:00, out 19T09:00, out 19T10:00',
    ['no_exit', 60],
  ],
  ['a visit is inside for under 24 hours', 'in 19T12:00:00.001', ['inside']],
  ['and then has no exit', 'in 19T12:00', ['no_exit']],
])('%s', async (_rule, story, expected) => {
  const steps = story.split(', ').map((step) => step.split(' '));
  for (const order of [steps, steps.toReversed()]) {
    const { api, addVisitor, event, report } = await homeWithGate(server);
    const visitor = await addVisitor();
    for (const [direction, at] of order) await report([event(visitor, direction, `2026-03-${at}`)]);
    expect(await stays(api)).toEqual(expected);
    expect(await allItems(api, '/access-logs')).toHaveLength(steps.length);
  }
});

test('an exit closes a visit of up to 30 days, which a report of its last day finds', async () => {
  const { api, addVisitor, stay } = await homeWithGate(server);
  await stay(await addVisitor(), '2026-01-01T08:00', '2026-01-31T08:00');
  await stay(await addVisitor(), '2026-01-01T09:00', '2026-01-31T09:00:00.001');
  expect(await stays(api)).toEqual([43_200, 'no_exit']);
  expect(await allItems(api, '/visit-records?from=2026-01-31')).toMatchObject([
    { over_24_hours: true, nights: 30 },
  ]);
});

test("an exit closes a visit of its own registration only, though reports join a person's", async () => {
  const { api, get, addVisitor, event, report } = await homeWithGate(server);
  const [first, renewed] = [await addVisitor({ document: '55555' }), await addVisitor({ document: '55555' })];
  await report([event(first, 'in', '2026-03-10T22:00'), event(renewed, 'out', '2026-03-11T02:00')]);
  expect((await get(`/visit-records?visitor_id=${renewed.id}`)).items).toMatchObject([{ state: 'no_exit' }]);
  expect(await allItems(api, '/access-logs')).toHaveLength(2);
});

test('a late entry shifts a whole chain of entries six minutes apart', async () => {
  const { api, addVisitor, event, report } = await homeWithGate(server);
  const visitor = await addVisitor();
  const times = Array.from({ length: 301 }, (_, step) =>
    new Date(Date.UTC(2026, 2, 1, 0, 6 * step)).toISOString(),
  );
  await report(times.slice(1).map((at) => event(visitor, 'in', at)));
  await report([event(visitor, 'in', times[0])]);
  const visits = await allItems(api, '/visit-records?limit=200');
  expect(visits.map(({ arrived_at }) => arrived_at).reverse()).toEqual(
    times.filter((_, step) => step % 2 === 0),
  );
});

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
    ['id', ''],
    ['unit_id', elsewhere.unit.id],
    ['visitor_id', (await elsewhere.addVisitor()).id],
    ['visitor_id', randomUUID()],
  ];
  const rows = bad.map(([field, value]) => ({ ...good, id: randomUUID(), [field]: value }));
  const reply = await report([...rows, { ...good, visitor_id: null }, good, { ...good, direction: 'out' }]);
  expect(reply).toMatchObject({ accepted: 1, ignored: 1 });
  expect(reply.rejected.map(({ index, reason }) => [index, reason.split(':')[0]])).toEqual(
    [...bad.map(([field]) => field), 'person_name'].map((field, index) => [index, field]),
  );
  expect(await report([{ ...good, at: '2026-03-01T10:00' }])).toEqual({
    accepted: 0,
    ignored: 1,
    rejected: [],
  });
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

test('overlapping batches sent at once store each event once and pair them all', async () => {
  const { api, condominium, addVisitor, event, report } = await homeWithGate(server);
  const neighbour = await server.addResident(await server.addUnit(condominium));
  const visitors = [await addVisitor(), await addVisitor(), await addVisitor({ unit_id: neighbour.unit_id })];
  const at = (hour) => new Date(Date.UTC(2026, 1, 1, hour)).toISOString();
  const [entries, exits] = ['in', 'out'].map((direction, offset) =>
    visitors.flatMap((visitor) =>
      Array.from({ length: 150 }, (_, step) => event(visitor, direction, at(2 * step + offset))),
    ),
  );
  const replies = await Promise.all(
    [entries, exits, exits.toReversed(), [...exits, ...entries], entries.slice(100)].map(report),
  );
  expect(replies.reduce((total, { accepted }) => total + accepted, 0)).toBe(900);
  expect(await stays(api)).toEqual(Array(300).fill(60));
  expect(await stays(neighbour.api)).toEqual(Array(150).fill(60));
});

test('entries filter by person, direction and day, from the day of moving in', async () => {
  const { api, addVisitor, stay } = await homeWithGate(server, { resident: { moved_in_on: '2026-03-10' } });
  await stay('Antigo Morador', '2026-03-09T23:59');
  await stay('Ana Ribeiro', '2026-03-10T00:00', '2026-03-11T07:00');
  await stay(await addVisitor({ name: 'João da Silva' }), '2026-03-11T10:00', '2026-03-11T11:00');
  const found = async (query) =>
    (await allItems(api, `/access-logs?limit=1&${query}`)).map(
      (log) => `${log.person_name} ${log.direction}`,
    );
  expect(await found('direction=in')).toEqual(['João da Silva in', 'Ana Ribeiro in']);
  expect(await found('person=JOAO silva')).toEqual(['João da Silva out', 'João da Silva in']);
  expect(await found('person=ribeiro&from=2026-03-11')).toEqual(['Ana Ribeiro out']);
  expect(await found('from=2026-03-01&to=2026-03-10')).toEqual(['Ana Ribeiro in']);
  expect(await stays(api)).toEqual([60]);
});

test('a search finds a name whichever apostrophe the phone types', async () => {
  const { get, event, report } = await homeWithGate(server);
  await report([event("Joana D'Ávila", 'in', '2026-03-19T10:00')]);
  for (const typed of ["d'avila", 'D’Ávila', 'd´avila'])
    expect((await get(`/access-logs?person=${typed}`)).items).toHaveLength(1);
});

test.each(['20260319T100000', '20260319T100000-0300', '2026-03-19t13:00:00z', '2026-03-19T10:00:00,000'])(
  '%s is ISO 8601 too',
  async (at) => {
    const { get, event, report } = await homeWithGate(server);
    await report([event('Rui', 'in', at)]);
    expect((await get('/access-logs')).items).toMatchObject([{ at: '2026-03-19T13:00:00.000Z' }]);
  },
);
