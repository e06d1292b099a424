// A cleaner who works for units A and B, at a gate whose face reader knows only her document.
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { allItems, homeWithGate, ok, postgresUrl } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const march = (time) => `2026-03-${time}`;
const allMonth = '01T00:00 30T00:00';

/** A story lists reads as `in 10T08:00`, with `A` or `B` after one that was by that unit's QR code. */
async function setUp({ A = allMonth, B = allMonth, document = '284179035' } = {}) {
  const home = await homeWithGate(server);
  const neighbour = await server.addResident(await server.addUnit(home.condominium, { label: '101' }));
  async function register(api, dates) {
    const [valid_from, valid_until] = dates.split(' ').map(march);
    return {
      api,
      ...(await ok(api.post('/visitors', { name: 'Maria', document, valid_from, valid_until }))),
    };
  }
  const hosts = { A: await register(home.api, A), B: await register(neighbour.api, B) };
  const eventsOf = (story) =>
    story.split(', ').map((step) => {
      const [direction, at, host] = step.split(' ');
      const who = host ? { visitor_id: hosts[host].id, method: 'qr' } : { document, method: 'face' };
      return { ...who, direction, at: march(at), gate: 'Portaria' };
    });
  const statementOf = ({ api, id }) => ok(api.get(`/visit-records/statement?visitor_id=${id}`));
  const brief = ({ date, counted, minutes, check }) =>
    [date.slice(8), ...(counted ? [`${minutes}min`] : []), ...check].join(' ');
  const days = () =>
    Promise.all(
      Object.values(hosts).map(async (host) => (await statementOf(host)).rows.map(brief).join(', ')),
    );
  return { ...home, document, neighbour, hosts, eventsOf, statementOf, days };
}

const endsAtNoon = { A: '10T00:00 10T12:00' };
const [unsure, both] = ['10 unit_unsure', '10 unit_unsure, 12 unit_unsure'];

/** A face reader sees her every four seconds while she waits beside it. */
const waiting = (direction, since) =>
  Array.from({ length: 70 }, (_, index) => Date.parse(`${march(since)}Z`) + index * 4_000)
    .map((ms) => `${direction} ${new Date(ms).toISOString().slice(8, 19)}`)
    .join(', ');

test.each([
  ["in by A's code, out by face", 'in 10T08:00 A, out 10T16:00', '10 480min', ''],
  ['in and out by face', 'in 10T08:00, out 10T16:00', unsure, unsure],
  ['a night by face', 'in 10T19:00, out 11T07:00', unsure, unsure],
  ['only an exit by face', 'out 10T16:00', unsure, unsure],
  ['an exit too long after the entry to be sure', 'in 10T08:00, out 12T16:00', both, both],
  [
    "the same after A's code",
    'in 10T08:00 A, out 12T16:00',
    '10 0min long_stay, 12 long_stay',
    '12 unit_unsure',
  ],
  ["in by face, out by A's code", 'in 10T08:00, out 10T16:00 A', '10 0min no_entry unit_unsure', unsure],
  [
    'second gates by face',
    'in 10T07:59, in 10T08:00 A, in 10T08:01, out 10T16:00, out 10T16:01',
    '10 480min',
    '',
  ],
  ['stray reads by face', 'in 10T08:00 A, out 10T08:00:04, out 10T16:00, in 10T16:00:05', '10 480min', ''],
  [
    'an unsure entry in between',
    'in 09T20:00 A, in 10T08:00, out 10T16:00',
    `09 0min no_exit, ${unsure}`,
    unsure,
  ],
  [
    "the same before A's own exit",
    'in 09T20:00 A, in 10T08:00, out 10T16:00 A',
    '09 0min no_exit, 10 0min no_entry unit_unsure',
    unsure,
  ],
  ["B's entry in between", 'in 09T20:00 A, in 10T08:00 B, out 10T16:00', '09 0min no_exit', '10 480min'],
  [
    'one unit after the other',
    'in 10T08:00 A, out 10T12:00, in 10T12:00 B, out 10T17:00',
    '10 240min',
    '10 300min',
  ],
  [
    'a pass that ends while she is inside',
    'in 10T08:00 A, out 10T16:00, out 10T16:01, in 10T16:01:05',
    '10 480min',
    '',
    endsAtNoon,
  ],
  [
    'both passes end while she is inside',
    'in 10T08:00 A, out 10T16:00',
    '10 480min',
    '',
    { ...endsAtNoon, B: endsAtNoon.A },
  ],
  ["an unsure visit that outlasts A's pass", 'in 10T08:00, out 10T16:00', unsure, unsure, endsAtNoon],
  [
    'an exit over a day after the pass ended',
    'in 10T08:00 A, out 11T12:01',
    '10 0min no_exit',
    '11 0min no_entry',
    endsAtNoon,
  ],
  [
    'day passes',
    'in 10T08:00, out 10T16:00',
    '10 480min',
    '',
    { A: '10T00:00 10T23:59', B: '09T00:00 09T23:59' },
  ],
])('%s', async (_case, story, inA, inB, dates?) => {
  for (const batchesOf of [(events) => [events], (events) => events.toReversed().map((event) => [event])]) {
    const { report, eventsOf, days } = await setUp(dates);
    const events = eventsOf(story);
    for (const batch of batchesOf(events))
      expect(await report(batch)).toEqual({ accepted: batch.length, ignored: 0, rejected: [] });
    expect(await report(events)).toMatchObject({ accepted: 0, rejected: [] });
    expect(await days()).toEqual([inA, inB]);
  }
});

test('an unsure entry tells a unit its date and nothing else', async () => {
  const { api, get, report, eventsOf, statementOf, hosts } = await setUp();
  await report(eventsOf('in 19T20:00 A, in 20T08:37'));
  const summary = await get('/visit-records/summary');
  expect(summary).toMatchObject({ visits: 1, no_exit: 1, inside_now: 0, days_to_check: 2 });
  const lists = ['/access-logs', '/visit-records', '/visit-records/by-visitor', '/visit-records/to-check'];
  const file = String(await get(`/visit-records/export?view=statement&visitor_id=${hosts.A.id}`));
  expect(file).toContain('QR code');
  const told = [
    summary,
    file,
    await statementOf(hosts.A),
    await Promise.all(lists.map((path) => allItems(api, path))),
  ];
  expect(JSON.stringify(told)).not.toMatch(new RegExp(`:37|${hosts.B.id}|${hosts.B.unit_id}`));
});

test('the provider settles a read by sending it again with its unit, and voids it for all units at once', async () => {
  const { unit, report, eventsOf, days } = await setUp();
  const events = eventsOf('in 10T08:00, out 10T16:00, in 11T08:00');
  await report(events);
  expect(await report([{ ...events[0], unit: '101' }, ...events])).toMatchObject({ accepted: 1, ignored: 3 });
  const passages = await allItems(server.provider, `/access-logs?unit_id=${unit.id}&standing=unsure`);
  expect(passages).toMatchObject([{ at: '2026-03-11T11:00:00.000Z', standing: 'unsure' }]);
  await ok(server.provider.delete(`/access-logs/${passages[0].id}`));
  await report(events);
  expect(await days()).toEqual(['', '10 480min']);
});

test('voiding the entry that explained an exit makes it unsure again', async () => {
  const { api, report, eventsOf, days } = await setUp();
  await report(eventsOf('in 10T08:00 A, out 10T16:00'));
  const [, entry] = await allItems(api, '/access-logs');
  await ok(server.provider.delete(`/access-logs/${entry.id}`));
  expect([await days(), await allItems(api, '/access-logs')]).toEqual([[unsure, unsure], []]);
});

test('a placeholder that two units hold is still rejected', async () => {
  const { report, eventsOf } = await setUp({ document: '00000' });
  const [event] = eventsOf('in 10T08:00');
  expect((await report([event, { ...event, person_name: 'Maria' }])).rejected).toHaveLength(2);
});

test('a new unsure entry pairs none of the history before the last one again', async () => {
  const { unit, report, eventsOf } = await setUp();
  await report(eventsOf('in 02T08:00 A, out 02T16:00, in 03T08:00, in 04T08:00'));
  const versions = async () =>
    (await sql`select xmin::text from visits where unit_id = ${unit.id}`.execute(server.db)).rows;
  const before = await versions();
  await report(eventsOf('in 05T08:00'));
  expect([before.length, await versions()]).toEqual([1, before]);
});

test.each([
  ['before', [waiting('in', '10T07:55'), 'in 10T08:00 A']],
  ['after', ['in 10T08:00 A', waiting('in', '10T08:01')]],
])('her code explains however many reads came while she waited %s it', async (_when, arrival) => {
  const { report, eventsOf, days } = await setUp();
  for (const story of [...arrival, waiting('out', '10T16:00')]) await report(eventsOf(story));
  expect(await days()).toEqual(['10 480min', '']);
});

test("the provider's list holds each passage once, under the unit that it was for", async () => {
  const { condominium, hosts, report, eventsOf } = await setUp();
  await report(eventsOf('in 10T08:00 A, out 10T16:00, in 11T08:00, out 11T16:00'));
  const list = (query) => allItems(server.provider, `/access-logs?${query}`);
  expect(await list(`condominium_id=${condominium.id}`)).toMatchObject(
    await allItems(hosts.A.api, '/access-logs'),
  );
  expect(await list(`unit_id=${hosts.B.unit_id}`)).toEqual([]);
  expect(await list(`condominium_id=${condominium.id}&standing=unsure`)).toHaveLength(2);
});

test('she stays one person when only A corrects her document, and the gate keeps the old one', async () => {
  const { api, hosts, report, eventsOf, days } = await setUp();
  await report(eventsOf('in 10T08:00 A, out 10T16:00'));
  await ok(api.patch(`/visitors/${hosts.A.id}`, { document: '52998224725' }));
  server.clock.set(march('25T12:00-03:00'));
  const story = 'in 21T08:00 B, out 21T12:00, in 23T08:00 A, out 23T16:00, in 24T08:00, out 24T16:00';
  for (const event of eventsOf(story)) await report([event]);
  expect(await days()).toEqual(['10 480min, 23 480min, 24 unit_unsure', '21 240min, 24 unit_unsure']);
});

test('a unit that typed her document for someone else hears no more of her once it is corrected', async () => {
  const { api, hosts, report, eventsOf, days } = await setUp();
  for (const edit of [{ name: 'Joana' }, { document: '52998224725' }])
    await ok(api.patch(`/visitors/${hosts.A.id}`, edit));
  server.clock.set(march('25T12:00-03:00'));
  await report(eventsOf('in 24T08:00, out 24T16:00'));
  expect(await days()).toEqual(['', '24 480min']);
});

test('the reads of a son who is registered with her document explain none of hers', async () => {
  const { document, addVisitor, stay, report, eventsOf, days } = await setUp();
  await stay(await addVisitor({ name: 'João', document }), march('10T07:59'), march('10T15:59'));
  await report(eventsOf('in 10T08:00, out 10T16:00').map((event) => ({ ...event, person_name: 'Maria' })));
  expect(await days()).toEqual([unsure, unsure]);
});

test("newcomers learn nothing of the old household's cleaner from her days elsewhere, unless the handover is undone", async () => {
  const { unit, resident, hosts, report, eventsOf, statementOf } = await setUp();
  const { api } = await server.addResident(unit, { moved_in_on: march('05') });
  await report(eventsOf('in 10T08:00, out 10T16:00'));
  const moveOut = (handover) =>
    ok(server.provider.patch(`/residents/${resident.id}`, { moved_out: true, handover }));
  await moveOut(true);
  for (const list of ['to-check', 'by-visitor'])
    expect(await allItems(api, `/visit-records/${list}`)).toEqual([]);
  expect(await api.get(`/visit-records/statement?visitor_id=${hosts.A.id}`)).toMatchObject({ status: 404 });
  expect(await statementOf(hosts.B)).toMatchObject({ days_to_check: 1 });
  await moveOut(false);
  expect(await statementOf({ ...hosts.A, api })).toMatchObject({ days_to_check: 1 });
});

/** A's resident is moved out by mistake at noon on the 20th, and the clock goes on to the 25th. */
async function moveOutByMistake(resident) {
  const move = (body) => ok(server.provider.patch(`/residents/${resident.id}`, body));
  await move({ moved_out: true });
  server.clock.set(march('25T12:00-03:00'));
  return () => move({ moved_out: false, backdate: true });
}

test.each([
  ['a day by face', 'in 23T08:00, out 23T12:00', '23 unit_unsure', '23 unit_unsure'],
  ['the afternoon of the mistake', 'in 20T14:00, out 20T18:00', '20 unit_unsure', '20 unit_unsure'],
  ['a visit that was open', 'in 20T08:00 A, out 20T16:00', '20 480min', ''],
  ['a long stay', 'in 20T08:00 A, out 22T16:00', '20 0min long_stay, 22 long_stay', '22 unit_unsure'],
  ["a day begun by B's code", 'in 23T08:00 B, out 23T12:00', '', '23 240min'],
  ["a day after A's dates", 'in 23T08:00, out 23T12:00', '', '23 240min', { A: '01T00:00 21T00:00' }],
  ["an exit after B's dates", 'out 20T16:00', '20 0min no_entry', '', { B: '01T00:00 20T13:00' }],
  ["an exit long after B's dates", 'out 20T16:00', '20 0min no_entry', '', { B: '01T00:00 02T00:00' }],
])('undoing a move-out gives what no mistake would have: %s', async (_case, story, inA, inB, dates?) => {
  for (const isMistaken of [false, true]) {
    const { resident, report, eventsOf, days } = await setUp(dates);
    const undo = isMistaken ? await moveOutByMistake(resident) : undefined;
    server.clock.set(march('25T12:00-03:00'));
    expect(await report(eventsOf(story))).toMatchObject({ rejected: [] });
    await undo?.();
    expect(await days()).toEqual([inA, inB]);
    expect(await report(eventsOf(story))).toMatchObject({ accepted: 0, rejected: [] });
  }
});

test('an undone move-out leaves alone the reads that named a unit or were voided', async () => {
  const { resident, neighbour, report, eventsOf, days } = await setUp();
  const undo = await moveOutByMistake(resident);
  await report(eventsOf('in 22T08:00'));
  const [wrong] = await allItems(neighbour.api, '/access-logs');
  await ok(server.provider.delete(`/access-logs/${wrong.id}`));
  await report(eventsOf('in 23T08:00, out 23T12:00').map((event) => ({ ...event, unit: '101' })));
  await undo();
  expect(await days()).toEqual(['', '23 240min']);
});

test('an undone move-out gives no read to her son with the same document, nor to a unit that registered her later', async () => {
  const { api, condominium, resident, document, addVisitor, report, eventsOf, statementOf, days } =
    await setUp();
  const allMarch = { document, valid_from: march('01T00:00'), valid_until: march('30T00:00') };
  const son = await addVisitor({ name: 'João', ...allMarch });
  const third = await server.addResident(await server.addUnit(condominium, { label: '102' }));
  const undo = await moveOutByMistake(resident);
  await report(eventsOf('in 23T08:00').map((event) => ({ ...event, person_name: 'Maria' })));
  const later = await addVisitor({ name: 'Maria', unit_id: third.unit_id, ...allMarch });
  await undo();
  expect(await days()).toEqual(['23 unit_unsure', '23 unit_unsure']);
  for (const host of [
    { api, id: son.id },
    { api: third.api, id: later.id },
  ])
    expect(await statementOf(host)).toMatchObject({ rows: [] });
});

test('a read that an undone move-out shared can be settled or voided like any other', async () => {
  const { unit, resident, report, eventsOf, days } = await setUp();
  const undo = await moveOutByMistake(resident);
  const events = eventsOf('in 23T08:00, out 23T12:00, in 24T08:00');
  await report(events);
  await undo();
  await report([{ ...events[0], unit_id: unit.id }]);
  const [copy] = await allItems(server.provider, `/access-logs?unit_id=${unit.id}&standing=unsure`);
  await ok(server.provider.delete(`/access-logs/${copy.id}`));
  expect(await days()).toEqual(['23 240min', '']);
});

test.skipIf(!postgresUrl)("an undo locks the two units in the same order as a gate's batch", async () => {
  const { resident, neighbour, report, eventsOf, days } = await setUp();
  const [first, second] = [resident, neighbour].sort((a, b) => (a.unit_id < b.unit_id ? -1 : 1));
  const undo = await moveOutByMistake(second);
  await report(eventsOf('in 23T08:00'));
  const waiters = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let undone;
  await server.db.transaction().execute(async (tx) => {
    const lock = ({ unit_id }) =>
      sql`select from units where id = ${unit_id} for no key update nowait`.execute(tx);
    await lock(first);
    undone = undo();
    await expect.poll(async () => (await waiters.execute(server.db)).rows).toHaveLength(1);
    await lock(second);
  });
  await undone;
  expect(await days()).toEqual(['23 unit_unsure', '23 unit_unsure']);
});
