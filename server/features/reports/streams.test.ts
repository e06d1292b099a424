import { addDays, dayMs, hourMs, minuteMs } from '@concierge/rules';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { allItems, homeWithGate } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();

// Summer time began in São Paulo on 4 November 2018 and in New York ended that same day.
const firstDay = '2018-10-01';
const now = Date.parse('2018-11-08T15:00Z');
const registrations = [
  { name: 'Maria', document: 'AAAAA', latest: 'Maria Souza' },
  { name: 'Maria Souza', document: 'AAAAA', latest: 'Maria Souza' },
  { name: 'João', document: 'BBBBB', latest: 'João' },
];

/** The rules over a whole history at once, with nothing shared with the server. */
function modelVisits(events, dayOf) {
  return registrations.flatMap(({ latest: name }, who) => {
    const visits = [];
    const own = events.filter((event) => event.who === who);
    for (const { at, direction } of own.sort(
      (a, b) => a.at - b.at || a.direction.localeCompare(b.direction),
    )) {
      const open = visits.at(-1)?.left === null && visits.at(-1);
      if (direction === 'in' && !(open && at - open.arrived <= 10 * minuteMs))
        visits.push({ arrived: at, left: null });
      if (direction === 'out' && open && at - open.arrived <= 30 * dayMs) open.left = at;
    }
    return visits.map(({ arrived, left }, index) => {
      const inside = !left && index === visits.length - 1 && now - arrived < dayMs;
      return {
        name,
        arrived,
        left,
        state: left ? 'left' : inside ? 'inside' : 'no_exit',
        minutes: left && Math.floor((left - arrived) / minuteMs),
        first: dayOf(arrived),
        last: dayOf(Math.max(arrived, left ? left - 1 : inside ? now : 0)),
      };
    });
  });
}

const total = (visits) => visits.reduce((sum, { minutes }) => sum + minutes, 0);
const count = (visits, state) => visits.filter((visit) => visit.state === state).length;
const sorted = (rows) => rows.map(String).sort();

async function expectAgreement({ api, get }, query, visits) {
  const listed = await allItems(api, `/visit-records?limit=7&${query}`);
  expect(
    sorted(
      listed.map((row) => [row.visitor_name, Date.parse(row.arrived_at), row.state, row.minutes, row.day]),
    ),
  ).toEqual(
    sorted(visits.map((visit) => [visit.name, visit.arrived, visit.state, visit.minutes, visit.day])),
  );
  expect(listed.map((row) => row.arrived_at)).toEqual(
    listed
      .map((row) => row.arrived_at)
      .sort()
      .reverse(),
  );

  const stays = visits
    .filter(({ left }) => left)
    .map(({ minutes }) => minutes)
    .sort((a, b) => a - b);
  const people = Map.groupBy(visits, ({ name }) => name);
  expect(await get(`/visit-records/summary?${query}`)).toMatchObject({
    visits: visits.length,
    visitors: people.size,
    inside_now: count(visits, 'inside'),
    no_exit: count(visits, 'no_exit'),
    total_minutes: total(visits),
    median_minutes: stays.length ? (stays[(stays.length - 1) >> 1] + stays[stays.length >> 1]) >> 1 : null,
    days: [...Map.groupBy(visits, ({ day }) => day)]
      .sort()
      .map(([date, { length }]) => ({ date, visits: length })),
  });

  const totals = [...people]
    .map(([name, own]) => [
      name,
      own.length,
      new Set(own.map(({ day }) => day)).size,
      total(own),
      own.length - count(own, 'left'),
    ])
    .sort((a, b) => b[1] - a[1] || a[0].localeCompare(b[0]));
  const byVisitor = await allItems(api, `/visit-records/by-visitor?limit=1&${query}`);
  expect(
    byVisitor.map((row) => [row.name, row.visits, row.days, row.minutes, row.no_exit + row.inside_now]),
  ).toEqual(totals);

  const csv = async (view) =>
    parse(await get(`/visit-records/export?format=csv&view=${view}&${query}`), { from_line: 2 });
  expect((await csv('visitors')).map((row) => String(row.slice(0, 5)))).toEqual(totals.map(String));
  expect((await csv('visits')).map((row) => [row[0], row[3]].join())).toEqual(
    listed.map((row) => [row.visitor_name, row.minutes].join()),
  );
}

const scenario = fc.record({
  zone: fc.constantFrom('America/Sao_Paulo', 'America/New_York'),
  movedIn: fc.constantFrom(0, 0, 2, 34),
  // Few days, hours and minutes, so that ties, midnights and the limits of ten minutes and 30 days all come up.
  events: fc.array(
    fc.record({
      who: fc.constantFrom(0, 0, 1, 2),
      direction: fc.constantFrom('in', 'out'),
      day: fc.constantFrom(1, 2, 31, 32, 33, 34, 37, 38),
      hour: fc.constantFrom(0, 0, 9, 23),
      ms: fc.constantFrom(
        -1,
        0,
        0,
        6 * minuteMs,
        10 * minuteMs,
        10 * minuteMs + 1,
        12 * minuteMs,
        18 * minuteMs,
      ),
      batches: fc.uniqueArray(fc.nat(5), { minLength: 1, maxLength: 2 }),
    }),
    { maxLength: 70, size: 'max' },
  ),
  ranges: fc.array(fc.tuple(fc.constantFrom(0, 2, 3, 30, 32, 34, 35, 38), fc.constantFrom(0, 1, 3, 40)), {
    minLength: 2,
    maxLength: 2,
  }),
});

test('for any events in any order, every report agrees with a naive model', async () => {
  const check = async ({ zone, movedIn, events: drawn, ranges }) => {
    const moved_in_on = addDays(firstDay, movedIn);
    const home = await homeWithGate(server, { condominium: { time_zone: zone }, resident: { moved_in_on } });
    server.clock.set(now);
    const visitors = [];
    for (const { name, document } of registrations) visitors.push(await home.addVisitor({ name, document }));

    const midnight = (day) => DateTime.fromISO(addDays(firstDay, day), { zone }).toMillis();
    const events = drawn
      .map((event, id) => ({ ...event, id, at: midnight(event.day) + event.hour * hourMs + event.ms }))
      .filter(({ at }) => at <= now);
    await Promise.all(
      [0, 1, 2, 3, 4, 5].map((batch) =>
        home.report(
          events
            .filter(({ batches }) => batches.includes(batch))
            .map(({ id, who, direction, at }) => home.event(visitors[who], direction, new Date(at), { id })),
        ),
      ),
    );

    const history = modelVisits(events, (at) => DateTime.fromMillis(at, { zone }).toISODate());
    for (const [index, [start, length]] of ranges.entries()) {
      const [from, to] = [addDays(firstDay, start), addDays(firstDay, start + length)];
      const onePerson = index === 1 && length > 1;
      const visits = history
        .filter(({ first, last }) => first >= moved_in_on && first <= to && last >= from)
        .filter(({ name }) => !onePerson || name === 'João')
        .map((visit) => ({ ...visit, day: visit.first < from ? from : visit.first }));
      await expectAgreement(home, `from=${from}&to=${to}${onePerson ? '&q=joao' : ''}`, visits);
    }
  };
  await fc.assert(fc.asyncProperty(scenario, check), { seed: 3, numRuns: 40 });
});
