import { addDays } from '@concierge/rules';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { allItems, homeWithGate, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const stays = async (api) =>
  (await allItems(api, '/visit-records')).map(({ state, minutes }) => minutes ?? state).reverse();

test.each([
  ['the inner gate starts no visit', 'in 20T08:00, in 20T08:10, out 20T09:00', [60]],
  ['an entry just past ten minutes does', 'in 20T08:00, in 20T08:10:00.001, out 20T09:00', ['no_exit', 50]],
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
  ['a stray exit after an entry', 'in 19T08:00:00, out 19T08:00:04, out 19T16:00', [480]],
  ['two stray exits', 'in 19T08:00:00, out 19T08:00:04, out 19T08:00:15, out 19T16:00', [480]],
  ['an exit past 15 seconds is real', 'in 19T08:00:00, out 19T08:00:15.001, out 19T16:00', [0]],
  ['so is one whose next exit is over a day later', 'in 18T08:00:00, out 18T08:00:04, out 19T08:00:05', [0]],
  ['a stray exit at the inner gate', 'in 19T08:00, in 19T08:01:00, out 19T08:01:04, out 19T16:00', [480]],
  ['a stray entry after an exit', 'in 19T20:00, out 20T04:00:00, in 20T04:00:05', [480]],
  ['a stray entry at the outer gate', 'in 20T08:00, out 20T09:00, out 20T09:01:00, in 20T09:01:05', [60]],
  [
    'someone who really turned back',
    'in 19T08:00, out 19T16:00:00, in 19T16:00:05, out 19T18:00',
    [480, 120],
  ],
  [
    'the exit comes first on a tie during a visit',
    'in 19T08:00, out 19T12:00, in 19T12:00, out 19T17:00',
    [240, 300],
  ],
  [
    'strays on a gate that stamps whole minutes',
    'in 18T08:00, out 18T16:00, in 18T16:00, in 19T08:00, out 19T08:00, out 19T16:00',
    [480, 480],
  ],
  ['seconds are dropped from each time', 'in 19T08:00:50, out 19T12:00:10', [240]],
  ['a week is one stay', 'in 07T08:00, out 14T16:00', [10_560]],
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

test("an exit under the doorman's registration closes the visit begun under the resident's", async () => {
  const { api, addVisitor, event, report } = await homeWithGate(server);
  const invited = await ok(
    api.post('/visitors', {
      name: 'Dona Conceição Souza',
      document: '28.417.903-5',
      valid_from: '2026-03-10T00:00',
      valid_until: '2026-03-25T00:00',
    }),
  );
  const atTheGate = await addVisitor({ name: 'CONCEICAO S.', document: '284179035' });
  await report([event(invited, 'in', '2026-03-10T22:00'), event(atTheGate, 'out', '2026-03-11T02:00')]);
  expect(await stays(api)).toEqual([240]);
});

test.each([
  ['an exit hours after the last', 'in 08:00, out 12:00, out 17:00', 1],
  ['the outer gate, up to ten minutes later', 'in 08:00, out 12:00, out 12:10', 0],
  ['an exit just past ten minutes', 'in 08:00, out 12:00, out 12:10:01', 1],
  ['one exit through both gates', 'in 08:00, out 12:00, out 17:00, out 17:01', 1],
])('lone exits: %s', async (_case, story, lone_exits) => {
  const { get, addVisitor, event, report } = await homeWithGate(server);
  const visitor = await addVisitor();
  for (const [direction, at] of story.split(', ').map((step) => step.split(' ')))
    await report([event(visitor, direction, `2026-03-19T${at}`)]);
  expect((await get('/visit-records/by-visitor')).items).toMatchObject([
    { visits: 1, minutes: 240, lone_exits },
  ]);
});

test.each([
  ['whole shifts', ['in 08:00', 'out 16:00']],
  ['a stray read at every arrival', ['in 08:00', 'out 08:00', 'out 16:00']],
  ['an entry reader that is broken', ['out 16:00']],
  ['an exit reader that is broken', ['in 08:00']],
])('a new event derives only its own stretch of a history of %s', async (_history, day) => {
  const { unit, addVisitor, event, report } = await homeWithGate(server);
  const visitor = await addVisitor();
  const eventsOn = (date) =>
    day.map((read) => event(visitor, read.split(' ')[0], `${date}T${read.slice(-5)}`));
  await report(Array.from({ length: 40 }, (_, index) => eventsOn(addDays('2026-02-01', index))).flat());
  const versions = async () => {
    const { rows } = await sql`
      select xmin::text from visits where unit_id = ${unit.id}
      union all select xmin::text from lone_exits where unit_id = ${unit.id}`.execute(server.db);
    return rows.map(({ xmin }) => xmin);
  };
  const before = await versions();
  await report(eventsOn('2026-03-19'));
  expect((await versions()).filter((version) => !before.includes(version))).toHaveLength(2);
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

test('a new read after many quick turns derives only the last visit again', async () => {
  const { unit, addVisitor, event, report } = await homeWithGate(server);
  const visitor = await addVisitor();
  const turns = Array.from({ length: 61 }, (_, step) =>
    event(visitor, step % 2 ? 'out' : 'in', new Date(Date.UTC(2026, 2, 19, 8, 0, 5 * step))),
  );
  await report(turns.slice(0, -1));
  await report(turns.slice(-1));
  const { rows } = await sql`
    select count(*)::int from visits where unit_id = ${unit.id} group by xmin::text order by 1`.execute(
    server.db,
  );
  expect(rows).toEqual([{ count: 1 }, { count: 29 }]);
});
