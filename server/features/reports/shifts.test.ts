// From shifts that were truly worked, through a faulty gate, back to the minutes that must be paid.
import { addDays, dayMs, dayOf, hourMs, minuteMs, totalNotes, validityOfDays } from '@concierge/rules';
import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { homeWithGate, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();

// Summer time began in São Paulo on 4 November 2018.
const firstDay = '2018-10-22';
const midnight = (day) => DateTime.fromISO(addDays(firstDay, day), { zone: 'America/Sao_Paulo' }).toMillis();
const [document, lastDay] = ['284179035', 120];

const enter = (at) => ({ direction: 'in', at });
const leave = (at) => ({ direction: 'out', at });
const middleOf = (start, end) => Math.floor((start + end) / 2 / minuteMs) * minuteMs;

/** What the gate reads of a shift from `start` to `end`. */
const faults = {
  none: (start, end) => [enter(start), leave(end)],
  twoGates: (start, end) => [enter(start), enter(start + 70_000), leave(end), leave(end + 70_000)],
  strayExit: (start, end) => [enter(start), leave(start + 4_000), leave(end)],
  strayEntry: (start, end) => [enter(start), leave(end), enter(end + 5_000)],
  tiedStrayExit: (start, end) => [enter(start), leave(start), leave(end)],
  tiedStrayEntry: (start, end) => [enter(start), leave(end), enter(end)],
  turnsBack: (start, end) => [
    enter(start),
    leave(middleOf(start, end)),
    enter(middleOf(start, end) + 5_000),
    leave(end),
  ],
  tiedHandover: (start, end) => [
    enter(start),
    leave(middleOf(start, end)),
    enter(middleOf(start, end)),
    leave(end),
  ],
  otherRegistration: (start, end) => [enter(start), { ...leave(end), byDoorman: true }],
  extraExit: (start, end) => [enter(start), leave(end), leave(end + hourMs)],
  onlyAtTheGate: (start) => [enter(start), leave(start)],
  lostExit: (start) => [enter(start)],
  lostEntry: (_start, end) => [leave(end)],
};

/** Places the shifts on consecutive days, and notes what a right report says of each. */
function workShifts(drawn) {
  const shifts = [];
  let day = 0;
  for (const { fault, hour, hours, seconds, ...rest } of drawn) {
    const afterLostExit = shifts.at(-1)?.fault === 'lostExit';
    const readsExitFirst =
      fault === 'lostEntry' || (afterLostExit && ['tiedStrayExit', 'onlyAtTheGate'].includes(fault));
    // No rule can tell two faults within a day from one true stay. Further apart, they make a stay over 24 hours.
    if (readsExitFirst) day += 2;
    while (midnight(day) + hour * hourMs < (shifts.at(-1)?.end ?? 0) + 2 * hourMs) day++;
    const start = midnight(day++) + hour * hourMs + seconds[0] * 1000;
    const end = fault === 'onlyAtTheGate' ? start : start + hours * hourMs + seconds[1] * 1000;
    shifts.push({ ...rest, fault, start, end, closesEarlierStay: afterLostExit && readsExitFirst });
  }
  return shifts;
}

const isWhole = ({ fault }) => !fault.startsWith('lost');
const count = (shifts, test) => shifts.filter(test).length;
const sum = (rows, figure) => rows.reduce((total, row) => total + row[figure], 0);

/** The minutes truly worked between two instants, in the shifts that lost no read. */
const trueMinutes = (shifts, from, to) =>
  shifts.filter(isWhole).reduce((total, { start, end }) => {
    const [first, last] = [Math.max(start, from), Math.min(end, to)].map((ms) => Math.floor(ms / minuteMs));
    return total + Math.max(0, last - first);
  }, 0);

/** Draws shifts with these fields, and their reads twice over in any order. */
const scenarioOf = (fields) =>
  fc
    .record({
      shifts: fc
        .array(
          fc.record({
            ...fields,
            hour: fc.constantFrom(0, 8, 19, 22),
            hours: fc.constantFrom(2, 4, 8, 12),
            seconds: fc.tuple(fc.constantFrom(0, 10, 50), fc.constantFrom(0, 20, 1790)),
          }),
          { minLength: 1, maxLength: 24, size: 'max' },
        )
        .map(workShifts),
      cuts: fc.uniqueArray(fc.integer({ min: 1, max: 30 }), { minLength: 1, maxLength: 3 }),
    })
    .chain(({ shifts, cuts }) => {
      const reads = shifts.flatMap((shift) =>
        faults[shift.fault](shift.start, shift.end).map((read) => ({ ...read, shift })),
      );
      const deliveries = fc.shuffledSubarray([...reads, ...reads], { minLength: 2 * reads.length });
      return fc.record({ shifts: fc.constant(shifts), cuts: fc.constant(cuts), deliveries });
    });

const scenario = scenarioOf({ fault: fc.constantFrom(...Object.keys(faults)) });
const rangeOf = (first, next) => `from=${addDays(firstDay, first)}&to=${addDays(firstDay, next - 1)}`;

function inParts(cuts, read) {
  const edges = [0, ...cuts.toSorted((a, b) => a - b), lastDay];
  return Promise.all(edges.slice(1).map((next, index) => read(edges[index], next)));
}

async function deliver(report, deliveries, whoPassed) {
  const events = deliveries.map((read, index) => ({
    id: index % 3 || undefined,
    at: new Date(read.at),
    direction: read.direction,
    gate: 'Portaria',
    method: 'face',
    ...whoPassed(read),
  }));
  let accepted = 0;
  while (events.length > 0) accepted += (await report(events.splice(0, 17))).accepted;
  expect(accepted).toBe(deliveries.length / 2);
}

test('shuffled and repeated reads give the true minutes or name what is missing, and any split adds up', async () => {
  const check = async ({ shifts, cuts, deliveries }) => {
    const { get, addVisitor, report } = await homeWithGate(server);
    server.clock.set(midnight(lastDay) + 2 * dayMs);
    const cleaner = await addVisitor({ name: 'Dona Maria', document });
    await addVisitor({ name: 'MARIA SOUZA', document });
    await deliver(report, deliveries, ({ byDoorman }) =>
      byDoorman ? { document } : { visitor_id: cleaner.id },
    );

    const rowFor = async (first, next) => {
      const range = rangeOf(first, next);
      const [row] = (await get(`/visit-records/by-visitor?${range}`)).items;
      expect(row?.minutes ?? 0, range).toBe(trueMinutes(shifts, midnight(first), midnight(next)));
      return row ?? [];
    };
    const whole = await rowFor(0, lastDay);
    const longStays = count(shifts, ({ closesEarlierStay }) => closesEarlierStay);
    const expected = {
      long_stays: longStays,
      no_exit: count(shifts, ({ fault }) => fault === 'lostExit') - longStays,
      lone_exits: count(
        shifts,
        (shift) => shift.fault === 'extraExit' || (shift.fault === 'lostEntry' && !shift.closesEarlierStay),
      ),
    };
    expect(whole).toMatchObject({ attendance: 'came', ...expected });
    const notes = totalNotes(whole, 'en').join();
    expect(['over 24 h', 'with no exit', 'with no entry'].map((words) => notes.includes(words))).toEqual(
      Object.values(expected).map(Boolean),
    );

    const parts = (await inParts(cuts, rowFor)).flat();
    for (const figure of ['minutes', 'long_stay_minutes', 'days', 'no_exit', 'lone_exits'])
      expect(sum(parts, figure), figure).toBe(whole[figure]);
    expect(sum(parts, 'visits') - sum(parts, 'began_earlier')).toBe(whole.visits);
  };
  await fc.assert(fc.asyncProperty(scenario, check), { seed: 10, numRuns: 25 });
});

// An extra exit is left out: after midnight it cannot be told from a shift whose entry was lost.
const sharedScenario = scenarioOf({
  fault: fc.constantFrom(...Object.keys(faults).filter((fault) => fault !== 'extraExit')),
  employer: fc.constantFrom(0, 1),
  by: fc.constantFrom('code', 'code in, face out', 'face', 'name'),
});

const localDay = (ms) => dayOf(ms, 'America/Sao_Paulo');
const daysOf = ({ start, end }) => [start, end].map(localDay);

/** The days on which she truly came in, or the day she left when her entry was lost. */
function payableDays({ fault, start, end }) {
  if (['turnsBack', 'tiedHandover'].includes(fault)) return [start, middleOf(start, end)].map(localDay);
  return localDay(fault === 'lostEntry' ? end : start);
}

test('for a cleaner of two units, each shift worked is counted or is to check, and nothing else is counted', async () => {
  const check = async ({ shifts, cuts, deliveries }) => {
    const home = await homeWithGate(server);
    const neighbour = await server.addResident(await server.addUnit(home.condominium));
    server.clock.set(midnight(lastDay) + 2 * dayMs);
    const details = {
      name: 'Maria das Graças Souza',
      document,
      recurring: true,
      ...validityOfDays(firstDay, '2019-12-31'),
    };
    const apis = [home.api, neighbour.api];
    const passes = await Promise.all(apis.map((api) => ok(api.post('/visitors', details))));
    await deliver(home.report, deliveries, ({ direction, shift: { employer, by, fault } }) => {
      const { id, unit_id } = passes[employer];
      if (by === 'name' && fault !== 'lostEntry')
        return { person_name: 'Maria das Graças', unit_id, method: 'operator' };
      return by === 'code' || (by !== 'face' && direction === 'in')
        ? { visitor_id: id, method: 'qr' }
        : { document };
    });

    for (const [employer, api] of apis.entries()) {
      const statementFor = (first, next) =>
        ok(api.get(`/visit-records/statement?visitor_id=${passes[employer].id}&${rangeOf(first, next)}`));
      const whole = await statementFor(0, lastDay);
      const worked = shifts.filter((shift) => shift.employer === employer);
      const fullyRead = worked.filter((shift) => isWhole(shift) && shift.by.startsWith('code'));
      const counted = whole.rows.filter((row) => row.counted).map(({ date }) => date);
      const toCheck = whole.rows.filter((row) => row.check.length > 0).map(({ date }) => date);

      for (const shift of worked)
        if (fullyRead.includes(shift)) expect([...counted, ...toCheck]).toContain(daysOf(shift)[0]);
        else
          expect(
            daysOf(shift).filter((day) => toCheck.includes(day)),
            JSON.stringify(shift),
          ).not.toEqual([]);
      expect(worked.flatMap(payableDays)).toEqual(expect.arrayContaining(counted));
      expect(whole).toMatchObject({ days: counted.length, minutes: trueMinutes(fullyRead, 0, Infinity) });

      const parts = await inParts(cuts, statementFor);
      const { items: rows } = await ok(api.get(`/visit-records/by-visitor?${rangeOf(0, lastDay)}`));
      for (const figure of ['days', 'minutes', 'days_to_check'])
        expect([sum(parts, figure), sum(rows, figure)], figure).toEqual([whole[figure], whole[figure]]);
    }
  };
  await fc.assert(fc.asyncProperty(sharedScenario, check), { seed: 18, numRuns: 25 });
});
