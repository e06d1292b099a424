import { expect, test } from 'vitest';
import { allItems, homeWithGate } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';
import { visitShape } from './shapes.ts';

const server = await serverForFile();
const on = (first, last = first) => `from=2026-03-${first}&to=2026-03-${last}`;

test('a day runs from local midnight to the last millisecond', async () => {
  const { get, addVisitor, stay } = await homeWithGate(server);
  for (const at of [
    '2026-03-09T23:59:59.999',
    '2026-03-11T01:30Z',
    '2026-03-10T23:59:59.999',
    '2026-03-11T00:00',
  ])
    await stay(await addVisitor(), at);
  expect((await get(`/visit-records?${on(10)}`)).items).toMatchObject([
    { arrived_at: '2026-03-11T02:59:59.999Z', day: '2026-03-10' },
    { arrived_at: '2026-03-11T01:30:00.000Z', day: '2026-03-10' },
  ]);
  expect((await get(`/visit-records/summary?${on(10)}`)).days).toEqual([{ date: '2026-03-10', visits: 2 }]);
});

test("a page that the database writes holds the contract's fields and no others, with text intact", async () => {
  const { get, addVisitor, stay } = await homeWithGate(server);
  const name = 'Zé "Aspas" \\ </script> 😀';
  await stay(await addVisitor({ name }), '2026-03-10T10:00', '2026-03-10T11:00');
  const page = await get('/visit-records?limit=1');
  expect(page).toEqual({ items: [visitShape.parse(page.items[0])], next_cursor: null });
  expect(page.items[0].visitor_name).toBe(name);
});

test('a day with no midnight starts at 03:00Z and lasts 23 hours', async () => {
  const { get, addVisitor, stay } = await homeWithGate(server);
  for (const at of ['04T02:59:59.999', '04T03:00', '05T01:59:59.999', '05T02:00'])
    await stay(await addVisitor(), `2018-11-${at}Z`);
  const { items } = await get('/visit-records?from=2018-11-04&to=2018-11-04');
  expect(items.map(({ arrived_at }) => arrived_at)).toEqual([
    '2018-11-05T01:59:59.999Z',
    '2018-11-04T03:00:00.000Z',
  ]);
  expect((await get('/visit-records/summary')).days.map(({ visits }) => visits)).toEqual([1, 2, 1]);
});

test('a stay is over 24 hours when the times shown say so', async () => {
  const { get, addVisitor, stay } = await homeWithGate(server);
  await stay(await addVisitor(), '2026-03-10T09:00', '2026-03-11T09:01');
  await stay(await addVisitor(), '2026-03-10T08:00', '2026-03-11T08:00:59');
  expect((await get('/visit-records')).items).toMatchObject([
    { minutes: 1441, over_24_hours: true },
    { minutes: 1440, over_24_hours: false },
  ]);
});

test('an overnight stay is found on either day and counts once', async () => {
  const { get, addVisitor, event, report, stay } = await homeWithGate(server);
  const guest = await addVisitor();
  await report([
    event(guest, 'in', '2026-03-10T22:00'),
    event(guest, 'out', '2026-03-11T02:00:59', { gate: 'Garagem', method: 'tag' }),
  ]);
  await stay(await addVisitor(), '2026-03-09T20:00', '2026-03-10T00:00');
  for (const [range, day, began_before_range] of [
    [on(10), '2026-03-10', false],
    [on(11), '2026-03-11', true],
    [on(10, 11), '2026-03-10', false],
  ]) {
    expect((await get(`/visit-records?${range}`)).items).toMatchObject([
      {
        minutes: 240,
        nights: 1,
        day,
        began_before_range,
        over_24_hours: false,
        arrival_method: 'qr',
        departure_gate: 'Garagem',
      },
    ]);
    expect(await get(`/visit-records/summary?${range}`)).toMatchObject({
      median_minutes: 240,
      days: [{ date: day, visits: 1 }],
    });
  }
  expect((await get(`/visit-records?${on('09')}`)).items).toMatchObject([{ nights: 0 }]);
});

test('a visit with no exit keeps to its day and out of durations; one inside runs until now', async () => {
  const { get, addVisitor, stay } = await homeWithGate(server);
  const visitor = await addVisitor();
  await stay(visitor, '2026-03-17T10:00');
  await stay(visitor, '2026-03-19T23:00');
  expect(await get('/visit-records/summary')).toMatchObject({
    visits: 2,
    no_exit: 1,
    inside_now: 1,
    median_minutes: null,
    total_minutes: 0,
  });
  expect((await get('/visit-records/by-visitor')).items).toMatchObject([
    { minutes: 0, no_exit: 1, inside_now: 1 },
  ]);
  expect((await get(`/visit-records?${on(18)}`)).items).toEqual([]);
  expect((await get(`/visit-records?${on(20)}`)).items).toMatchObject([{ state: 'inside', minutes: null }]);
  expect((await get(`/visit-records?${on(21)}`)).items).toEqual([]);
});

test('15 visits with one arrival time page without a repeat', async () => {
  const { api, addVisitor, stay } = await homeWithGate(server);
  for (let count = 0; count < 15; count++) await stay(await addVisitor(), '2026-03-10T10:00');
  for (const path of ['/visit-records', '/visit-records/by-visitor']) {
    const ids = (await allItems(api, `${path}?limit=10&${on(10)}`)).map(({ visitor_id }) => visitor_id);
    expect([ids.length, new Set(ids).size]).toEqual([15, 15]);
  }
});

test('search ignores case and accents, and takes wildcards as text', async () => {
  const { get, addVisitor, stay } = await homeWithGate(server);
  for (const name of ['João', "D'Ávila", '100% Gás', 'a_b', 'a\\b', 'Ольга'])
    await stay(await addVisitor({ name }), '2026-03-10T10:00');
  for (const [q, name] of [
    ['joao', 'João'],
    ['JOA\u0303O ', 'João'],
    ['davila', "D'Ávila"],
    ['%', '100% Gás'],
    ['_', 'a_b'],
    ['\\', 'a\\b'],
    ['ОЛЬГА', 'Ольга'],
  ])
    expect((await get(`/visit-records?q=${encodeURIComponent(q)}`)).items, q).toMatchObject([
      { visitor_name: name },
    ]);
});

test('a cleaner registered anew each month is one person under her latest name', async () => {
  const { get, addVisitor, stay } = await homeWithGate(server);
  const month = (number, name, document) =>
    addVisitor({
      name,
      document,
      valid_from: `2026-0${number}-01T00:00`,
      valid_until: `2026-0${number + 1}-01T00:00`,
    });
  const march = await month(3, 'Maria Souza', '28.417.903-5');
  const february = await month(2, 'Maria', '284179035');
  for (const [visitor, day] of [
    [february, '02-10'],
    [march, '03-10'],
  ]) {
    await stay(visitor, `2026-${day}T08:00`, `2026-${day}T12:00`);
    await stay(visitor, `2026-${day}T13:00`, `2026-${day}T17:00`);
  }
  expect((await get('/visit-records/by-visitor')).items).toMatchObject([
    {
      visitor_id: march.id,
      name: 'Maria Souza',
      status: 'active',
      visits: 4,
      days: 2,
      minutes: 960,
      last_arrived_at: '2026-03-10T16:00:00.000Z',
    },
  ]);
  const names = async (query) => (await get(`/visit-records?${query}`)).items.map((row) => row.visitor_name);
  const asRecorded = ['Maria Souza', 'Maria Souza', 'Maria', 'Maria'];
  expect(await names(`visitor_id=${february.id}`)).toEqual(asRecorded);
  expect(await names('q=souza')).toEqual(asRecorded);
});

test('the visitor report shows who has no entry and who is expected, and the cancelled up to that moment', async () => {
  const { api, get, addVisitor } = await homeWithGate(server);
  const invite = (name, from, until) =>
    addVisitor({ name, valid_from: `2026-03-${from}T00:00`, valid_until: `2026-03-${until}T00:00` });
  await invite('Absent', 14, 15);
  await invite('Before', 10, 14);
  await invite('Due', 14, 25);
  await invite('Later', 21, 22);
  await api.delete(`/visitors/${(await invite('Cancelled', 14, 25)).id}`);
  const rows = async (range) =>
    (await get(`/visit-records/by-visitor?${range}`)).items.map((row) => `${row.name} ${row.attendance}`);
  expect(await rows(on(14, 20))).toEqual(['Absent did_not_come', 'Cancelled did_not_come', 'Due expected']);
  expect(await rows(on(15, 19))).toEqual(['Cancelled did_not_come', 'Due did_not_come']);
  expect(await rows(on(23, 24))).toEqual(['Due expected']);
  expect(await get(`/visit-records/summary?${on(14, 20)}`)).toMatchObject({
    visits: 0,
    visitors: 0,
    days: [],
  });
});

test('history starts on the day of moving in, and never shows a visit that began earlier', async () => {
  const { get, addVisitor, stay } = await homeWithGate(server, { resident: { moved_in_on: '2026-03-10' } });
  await stay(await addVisitor(), '2026-03-09T22:00', '2026-03-10T08:00');
  await stay(await addVisitor({ valid_until: '2027-01-01T00:00' }), '2026-03-10T00:00');
  const history = { visits: 1, from: '2026-03-10', history_from: '2026-03-10' };
  expect(await get(`/visit-records/summary?${on('01', 20)}`)).toMatchObject({
    ...history,
    cut_by_history: true,
  });
  expect(await get('/visit-records/summary')).toMatchObject({
    ...history,
    to: '2026-03-20',
    cut_by_history: false,
  });
  for (const path of ['', '/by-visitor'])
    expect((await get(`/visit-records${path}?${on('01', '09')}`)).items).toEqual([]);
});

test('impossible dates, a backwards range and unreadable cursors give 422', async () => {
  const { api } = await homeWithGate(server);
  const lists = ['/visit-records', '/visit-records/by-visitor', '/access-logs', '/incident-reports'];
  const refusal = async (url) => {
    const { status, body } = await api.get(url);
    return `${status} ${Object.keys(body.fields ?? {})}`;
  };
  for (const path of [...lists, '/visit-records/summary', '/visit-records/export'])
    for (const [query, field] of [
      ['from=2026-02-30', 'from'],
      ['to=10/03/2026', 'to'],
      [on(11, 10), 'from'],
      ['from=2026-03-21', 'from'],
    ])
      expect(await refusal(`${path}?${query}`), `${path}?${query}`).toBe(`422 ${field}`);
  for (const path of lists)
    for (const cursor of ['abc', btoa('[1,2]')])
      expect(await refusal(`${path}?cursor=${cursor}`)).toBe('422 cursor');
});

test('an open range may be written with blanks, or with the first and last dates there are', async () => {
  const { api, get, addVisitor, stay } = await homeWithGate(server);
  await stay(await addVisitor(), '2026-03-10T10:00', '2026-03-10T11:00');
  for (const range of ['from=&to=&visitor_id=&limit=', 'from=0001-01-01&to=9999-12-31']) {
    expect((await get(`/visit-records/summary?${range}`)).visits).toBe(1);
    expect((await get(`/access-logs?${range}`)).items).toHaveLength(2);
  }
  for (const range of ['to=0000-01-01', 'from=9999-01-01&to=9999-12-31'])
    expect((await get(`/visit-records?${range}`)).items).toEqual([]);
  expect((await api.get('/visit-records?from=9999-12-31&to=9999-01-01')).status).toBe(422);
});

test('the visitor report pages through names in any script', async () => {
  const { api, addVisitor } = await homeWithGate(server);
  const names = ['김민준', '김서연', '이도윤', 'がく', 'がんじ'];
  for (const name of names) await addVisitor({ name });
  const people = await allItems(api, '/visit-records/by-visitor?limit=1');
  expect(people.map(({ name }) => name).sort()).toEqual(names.sort());
});
