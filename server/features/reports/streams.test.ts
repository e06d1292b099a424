import { addDays, dayMs, hourMs, minuteMs } from '@concierge/rules';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { allItems, homeWithGate, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';
import { pairReads } from '../gate/pairing.ts';

const server = await serverForFile();

// Summer time began in São Paulo on 4 November 2018 and in New York ended that same day.
const firstDay = '2018-10-01';
const now = Date.parse('2018-11-08T15:00Z');
const registrations = [
  { name: 'Maria', document: 'RG1234', person: 'Maria Souza' },
  { name: 'Maria Souza', document: 'RG1234', person: 'Maria Souza' },
  { name: 'João', document: 'RG1234', person: 'João' },
];

const minuteOf = (ms) => Math.floor(ms / minuteMs);
const sum = (rows, of) => rows.reduce((total, row) => total + Number(of(row)), 0);
const sorted = (rows) => rows.map(String).sort();

/** Each person's whole history paired at once, which the server never does. */
function pairHistory(reads) {
  const people = [...Map.groupBy(reads, ({ person }) => person)].map(([person, own]) => {
    const { stays, loneExits } = pairReads(own.toSorted((a, b) => a.at.localeCompare(b.at)));
    const visits = stays.map(({ entry, exit }, index) => {
      const [arrived, left] = [Date.parse(entry.at), exit && Date.parse(exit.at)];
      const inside = !left && index === stays.length - 1 && now - arrived < dayMs;
      const state = left ? 'left' : inside ? 'inside' : 'no_exit';
      const last = Math.max(arrived, left ? left - 1 : inside ? now : 0);
      return {
        person,
        arrived,
        left,
        last,
        state,
        minutes: left ? minuteOf(left) - minuteOf(arrived) : null,
      };
    });
    return { visits, loneExits };
  });
  return {
    visits: people.flatMap(({ visits }) => visits),
    loneExits: people.flatMap(({ loneExits }) => loneExits),
  };
}

const countsOf = (visits, loneExits) => ({
  visits: visits.length,
  began_earlier: sum(visits, ({ earlier }) => earlier),
  cut_visits: sum(visits, ({ share, minutes }) => share !== minutes),
  still_inside: sum(visits, ({ state }) => state === 'inside'),
  no_exit: sum(visits, ({ state }) => state === 'no_exit'),
  lone_exits: loneExits.length,
  long_stays: sum(visits, ({ minutes }) => minutes > 1440),
  long_stay_minutes: sum(visits, ({ minutes, share }) => minutes > 1440 && share),
});
const minutesOf = (visits) => sum(visits, ({ minutes, share }) => minutes <= 1440 && share);

async function expectAgreement({ api, get }, query, { visits, loneExits, inside, includesToday, stayDays }) {
  const listed = await allItems(api, `/visit-records?limit=7&${query}`);
  expect(
    sorted(
      listed.map((row) => [
        Date.parse(row.arrived_at),
        row.state,
        row.minutes,
        row.minutes_in_range,
        row.day,
      ]),
    ),
  ).toEqual(
    sorted(visits.map((visit) => [visit.arrived, visit.state, visit.minutes, visit.share, visit.day])),
  );
  const arrivals = listed.map((row) => row.arrived_at);
  expect(arrivals).toEqual(arrivals.toSorted().reverse());

  const stays = visits.flatMap(({ minutes }) => minutes ?? []).sort((a, b) => a - b);
  expect(await get(`/visit-records/summary?${query}`)).toMatchObject({
    ...countsOf(visits, loneExits),
    visitors: new Set(visits.map(({ person }) => person)).size,
    inside_now: inside.length,
    total_minutes: minutesOf(visits),
    median_minutes: stays.length ? (stays[(stays.length - 1) >> 1] + stays[stays.length >> 1]) >> 1 : null,
    days: [...Map.groupBy(visits, ({ day }) => day)]
      .sort()
      .map(([date, { length }]) => ({ date, visits: length })),
    stay_days: stayDays,
  });

  const people = [...new Set([...visits, ...loneExits].map(({ person }) => person))]
    .map((name) => {
      const [own, exits, ownInside] = [visits, loneExits, inside].map((rows) =>
        rows.filter(({ person }) => person === name),
      );
      const counted = [
        ...own.filter(({ earlier }) => !earlier),
        ...exits.filter(({ day }) => !own.some((visit) => visit.day <= day && day <= visit.lastDay)),
      ];
      const days = new Set(counted.map(({ day }) => day)).size;
      const figures = { days, minutes: minutesOf(own), inside_now: includesToday ? ownInside.length : 0 };
      return { name, attendance: 'came', ...countsOf(own, exits), ...figures };
    })
    .sort((a, b) => b.visits - a.visits || a.name.localeCompare(b.name));
  expect(await allItems(api, `/visit-records/by-visitor?limit=1&${query}`)).toMatchObject(people);

  const csv = async (view) =>
    parse(await get(`/visit-records/export?format=csv&view=${view}&${query}`), { from_line: 2 });
  const [byVisitor, byVisit] = [await csv('visitors'), await csv('visits')];
  expect(byVisitor.map(([name, ...figures]) => [name, ...figures.slice(0, 4).map(Number)])).toEqual(
    people.map((person) => [person.name, person.visits, person.days, person.minutes, person.no_exit]),
  );
  expect(byVisit.map(([name]) => name)).toEqual(listed.map((row) => row.visitor_name));
  expect(sum(byVisit, (row) => row[3])).toBe(minutesOf(visits));
  if (visits.length > 0)
    expect(byVisit[0].at(-1)).toBe(byVisitor[0].at(-1).replace('Visitor report', 'Visit report'));
}

const scenario = fc.record({
  zone: fc.constantFrom('America/Sao_Paulo', 'America/New_York'),
  movedIn: fc.constantFrom(0, 0, 2, 34),
  // Few days, hours and seconds, so that ties, strays, midnights and the limits of ten minutes and 30 days all come up.
  events: fc.array(
    fc.record({
      who: fc.constantFrom(0, 0, 1, 1, 2),
      direction: fc.constantFrom('in', 'out'),
      day: fc.constantFrom(1, 2, 32, 33, 34, 37, 38),
      hour: fc.constantFrom(0, 0, 9, 23),
      ms: fc.constantFrom(-1, 0, 0, 4_000, 15_000, 16_000, 6 * minuteMs, 10 * minuteMs, 10 * minuteMs + 1),
      batches: fc.uniqueArray(fc.nat(7), { minLength: 1, maxLength: 2 }),
    }),
    { maxLength: 70, size: 'max' },
  ),
  voided: fc.array(fc.nat(), { maxLength: 3 }),
  ranges: fc.array(fc.tuple(fc.constantFrom(0, 2, 3, 30, 32, 34, 35, 38), fc.constantFrom(0, 1, 3, 40)), {
    minLength: 2,
    maxLength: 2,
  }),
});

test('for any events and voids in any order, every report agrees with the whole history paired at once', async () => {
  const check = async ({ zone, movedIn, events: drawn, voided, ranges }) => {
    const moved_in_on = addDays(firstDay, movedIn);
    const home = await homeWithGate(server, { condominium: { time_zone: zone }, resident: { moved_in_on } });
    server.clock.set(now);
    const visitors = [];
    for (const { name, document } of registrations) visitors.push(await home.addVisitor({ name, document }));

    const midnight = (day) => DateTime.fromISO(day, { zone }).toMillis();
    const dayOf = (at) => DateTime.fromMillis(at, { zone }).toISODate();
    const events = drawn
      .map((event) => ({
        ...event,
        at: midnight(addDays(firstDay, event.day)) + event.hour * hourMs + event.ms,
      }))
      .filter(({ at }) => at <= now);
    await Promise.all(
      [0, 1, 2, 3, 4, 5, 6, 7].map((batch) =>
        home.report(
          events
            .filter(({ batches }) => batches.includes(batch))
            .map(({ who, direction, at }) => home.event(visitors[who], direction, new Date(at))),
        ),
      ),
    );
    const passages = await allItems(server.provider, `/access-logs?limit=200&unit_id=${home.unit.id}`);
    expect(passages).toHaveLength(
      new Set(events.map(({ who, direction, at }) => `${registrations[who].person} ${direction} ${at}`)).size,
    );
    for (const pick of voided)
      for (const { id } of passages.splice(pick % passages.length, 1))
        await ok(server.provider.delete(`/access-logs/${id}`));

    const personOf = (name) => registrations.find((registration) => registration.name === name).person;
    const history = pairHistory(
      passages.map((passage) => ({ ...passage, person: personOf(passage.person_name) })),
    );
    for (const [index, [offset, length]] of ranges.entries()) {
      const [from, to] = [addDays(firstDay, offset), addDays(firstDay, offset + length)];
      const [start, end] = [midnight(from), midnight(addDays(to, 1))];
      const onePerson = index === 1 && length > 1;
      const isSeen = (person, at) => at >= midnight(moved_in_on) && (!onePerson || person === 'João');
      const seen = history.visits.filter(({ person, arrived }) => isSeen(person, arrived));
      const visits = seen
        .filter(({ arrived, last }) => arrived < end && last >= start)
        .map((visit) => ({
          ...visit,
          earlier: visit.arrived < start,
          day: dayOf(Math.max(visit.arrived, start)),
          lastDay: dayOf(visit.last),
          share: visit.left
            ? minuteOf(Math.min(visit.left, end)) - minuteOf(Math.max(visit.arrived, start))
            : null,
        }));
      await expectAgreement(home, `from=${from}&to=${to}${onePerson ? '&q=joao' : ''}`, {
        visits,
        inside: seen.filter(({ state }) => state === 'inside'),
        includesToday: start <= now && now < end,
        loneExits: history.loneExits
          .filter(({ person, at }) => {
            const ms = Date.parse(at);
            return isSeen(person, ms) && ms >= start && ms < end;
          })
          .map((exit) => ({ ...exit, day: dayOf(Date.parse(exit.at)) })),
        stayDays: Array.from({ length: length + 1 }, (_, step) => addDays(from, step)).filter((date) =>
          visits.some(({ day, last }) => day <= date && date <= dayOf(last)),
        ),
      });
    }
  };
  await fc.assert(fc.asyncProperty(scenario, check), { seed: 3, numRuns: 25 });
});
