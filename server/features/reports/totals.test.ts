import { expect, test } from 'vitest';
import { homeWithGate, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const on = (first, last = first) => `from=2026-03-${first}&to=2026-03-${last}`;
const validOn = (first, last) => ({
  valid_from: `2026-03-${first}T00:00`,
  valid_until: `2026-03-${last}T23:59`,
});
const rowsOf = (get) => async (query) => (await get(`/visit-records/by-visitor?${query}`)).items;

test('a stay from 22:00 to 02:00 gives each day its own minutes, and its day of arrival to the first', async () => {
  const { get, addVisitor, stay } = await homeWithGate(server);
  await stay(await addVisitor(), '2026-03-10T22:00:50', '2026-03-11T02:00:10');
  for (const [range, share, days, stay_days] of [
    [on(10), 120, 1, ['2026-03-10']],
    [on(11), 120, 0, ['2026-03-11']],
    [on(10, 11), 240, 1, ['2026-03-10', '2026-03-11']],
  ]) {
    const counts = { visits: 1, began_earlier: 1 - days, cut_visits: Number(share < 240) };
    expect((await get(`/visit-records?${range}`)).items).toMatchObject([
      { minutes: 240, minutes_in_range: share },
    ]);
    expect(await get(`/visit-records/summary?${range}`)).toMatchObject({
      ...counts,
      total_minutes: share,
      stay_days,
    });
    expect(await rowsOf(get)(range)).toMatchObject([{ ...counts, minutes: share, days, attendance: 'came' }]);
  }
});

test("night shifts at a month's end are paid once", async () => {
  const { get, addVisitor, stay } = await homeWithGate(server);
  const carer = await addVisitor();
  await stay(carer, '2025-11-30T19:00', '2025-12-01T07:00');
  await stay(carer, '2025-12-31T19:00', '2026-01-01T07:00');
  const hours = async (from, to) => (await rowsOf(get)(`from=${from}&to=${to}`))[0].minutes / 60;
  expect([
    await hours('2025-11-01', '2025-11-30'),
    await hours('2025-12-01', '2025-12-31'),
    await hours('2026-01-01', '2026-01-31'),
  ]).toEqual([5, 12, 7]);
});

test('a stay over 24 hours is totalled apart, also on a day in its middle', async () => {
  const { get, addVisitor, stay } = await homeWithGate(server);
  const visitor = await addVisitor();
  await stay(visitor, '2026-03-05T08:00', '2026-03-05T09:00');
  await stay(visitor, '2026-03-07T08:00', '2026-03-14T16:00');
  expect(await rowsOf(get)('')).toMatchObject([
    { minutes: 60, long_stays: 1, long_stay_minutes: 10_560, days: 2 },
  ]);
  expect(await get(`/visit-records/summary?${on(10, 11)}`)).toMatchObject({
    total_minutes: 0,
    long_stay_minutes: 2880,
    began_earlier: 1,
    days: [{ date: '2026-03-10', visits: 1 }],
    stay_days: ['2026-03-10', '2026-03-11'],
  });
});

test('an exit with no entry makes no visit, and means that the person came', async () => {
  const { get, addVisitor, event, report } = await homeWithGate(server);
  await report([event(await addVisitor(validOn(10, 11)), 'out', '2026-03-10T23:30')]);
  expect(await rowsOf(get)(on(10))).toMatchObject([
    { attendance: 'came', visits: 0, days: 1, lone_exits: 1, last_lone_exit_at: '2026-03-11T02:30:00.000Z' },
  ]);
  expect(await rowsOf(get)(on(11))).toMatchObject([{ attendance: 'did_not_come', lone_exits: 0 }]);
  expect(await get('/visit-records/summary')).toMatchObject({
    visits: 0,
    visitors: 0,
    lone_exits: 1,
    lone_exit_days: ['2026-03-10'],
  });
});

test('a house guest with no exit is neither absent nor expected on the later days of their dates', async () => {
  const { get, addVisitor, stay, event, report } = await homeWithGate(server);
  const guest = await addVisitor({ name: 'Guest', ...validOn(16, 25) });
  await stay(guest, '2026-03-16T10:00');
  const waiting = { attendance: 'no_exit', visits: 0, last_arrived_at: '2026-03-16T13:00:00.000Z' };
  for (const day of [17, 20, 22]) expect(await rowsOf(get)(on(day)), `day ${day}`).toMatchObject([waiting]);

  await report([event(guest, 'out', '2026-03-18T09:00')]);
  const attendance = async (day) => (await rowsOf(get)(on(day)))[0].attendance;
  expect([await attendance(17), await attendance(19), await attendance(22)]).toEqual([
    'came',
    'did_not_come',
    'expected',
  ]);
});

test('an exit that was lost under earlier dates says nothing of a new invitation, but does of a prolonged one', async () => {
  const { api, get, addVisitor, stay } = await homeWithGate(server);
  const again = { name: 'Again', document: '284179035' };
  await stay(await addVisitor({ ...again, ...validOn(10, 10) }), '2026-03-10T10:00');
  await addVisitor({ ...again, ...validOn(20, 21) });
  const prolonged = await addVisitor({ name: 'Prolonged', ...validOn(16, 18) });
  await stay(prolonged, '2026-03-16T10:00');
  await ok(api.patch(`/visitors/${prolonged.id}`, { valid_until: '2026-03-22T00:00' }));
  expect(await rowsOf(get)(on(20))).toMatchObject([
    { name: 'Again', attendance: 'expected' },
    { name: 'Prolonged', attendance: 'no_exit' },
  ]);
});

test('new dates for an expired visitor leave an earlier "did not come"', async () => {
  const { api, get, addVisitor } = await homeWithGate(server);
  const visitor = await addVisitor(validOn(10, 10));
  await ok(api.patch(`/visitors/${visitor.id}`, validOn(20, 21)));
  expect(await rowsOf(get)(on(10))).toMatchObject([{ attendance: 'did_not_come' }]);
  expect(await rowsOf(get)(on(11, 19))).toEqual([]);
  expect(await rowsOf(get)(on(20))).toMatchObject([{ attendance: 'expected' }]);
});

test('"inside now" is about now, whatever the period, and follows the search', async () => {
  const { get, addVisitor, stay } = await homeWithGate(server);
  const maria = await addVisitor({ name: 'Maria' });
  await stay(maria, '2026-03-10T08:00', '2026-03-10T16:00');
  await stay(maria, '2026-03-20T08:00');
  await stay(await addVisitor({ name: 'Téo' }), '2026-03-20T11:00');
  const since = '2026-03-20T11:00:00.000Z';
  expect(await get(`/visit-records/summary?${on(10)}`)).toMatchObject({
    visits: 1,
    still_inside: 0,
    inside_now: 2,
    inside: [{ name: 'Téo' }, { name: 'Maria', visitor_id: maria.id, arrived_at: since }],
  });
  expect(await rowsOf(get)(on(10))).toMatchObject([
    { inside_now: 0, inside_since: null, still_inside: 0, minutes: 480 },
  ]);
  expect(await get(`/visit-records/summary?${on(11)}&q=teo`)).toMatchObject({ visits: 0, inside_now: 1 });
  server.clock.set('2026-03-21T08:00-03:00');
  expect(await get('/visit-records/summary')).toMatchObject({ inside_now: 1, still_inside: 1, no_exit: 1 });
});

test('a newcomer learns nothing of who entered before they moved in', async () => {
  const { api, get, addVisitor, stay } = await homeWithGate(server, {
    resident: { moved_in_on: '2026-03-20' },
  });
  await stay(await addVisitor({ name: 'Standing', ...validOn(10, 25) }), '2026-03-19T22:00');
  const past = await addVisitor(validOn(10, 11));
  await stay(past, '2026-03-10T08:00');
  expect(await get('/visit-records/summary')).toMatchObject({ visits: 0, inside_now: 0, inside: [] });
  expect(await rowsOf(get)(on(21))).toMatchObject([
    { name: 'Standing', last_arrived_at: null, inside_since: null },
  ]);
  expect((await api.get(`/visit-records?visitor_id=${past.id}`)).status).toBe(404);
  expect((await get(`/access-logs?visitor_id=${past.id}`)).items).toEqual([]);
});
