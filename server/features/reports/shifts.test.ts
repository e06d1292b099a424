// From shifts that were truly worked, through a faulty gate, back to the minutes that must be paid.
import { addDays, dayMs, hourMs, minuteMs, totalNotes } from '@concierge/rules';
import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { homeWithGate } from '../../testing/index.ts';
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
  for (const { fault, hour, hours, seconds } of drawn) {
    const afterLostExit = shifts.at(-1)?.fault === 'lostExit';
    const readsExitFirst =
      fault === 'lostEntry' || (afterLostExit && ['tiedStrayExit', 'onlyAtTheGate'].includes(fault));
    // No rule can tell two faults within a day from one true stay. Further apart, they make a stay over 24 hours.
    if (readsExitFirst) day += 2;
    while (midnight(day) + hour * hourMs < (shifts.at(-1)?.end ?? 0) + 2 * hourMs) day++;
    const start = midnight(day++) + hour * hourMs + seconds[0] * 1000;
    const end = fault === 'onlyAtTheGate' ? start : start + hours * hourMs + seconds[1] * 1000;
    shifts.push({ fault, start, end, closesEarlierStay: afterLostExit && readsExitFirst });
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

const scenario = fc
  .record({
    shifts: fc
      .array(
        fc.record({
          fault: fc.constantFrom(...Object.keys(faults)),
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
    const reads = shifts.flatMap(({ fault, start, end }) => faults[fault](start, end));
    const deliveries = fc.shuffledSubarray([...reads, ...reads], { minLength: 2 * reads.length });
    return fc.record({ shifts: fc.constant(shifts), cuts: fc.constant(cuts), deliveries });
  });

test('shuffled and repeated reads give the true minutes or name what is missing, and any split adds up', async () => {
  const check = async ({ shifts, cuts, deliveries }) => {
    const { get, addVisitor, report } = await homeWithGate(server);
    server.clock.set(midnight(lastDay) + 2 * dayMs);
    const cleaner = await addVisitor({ name: 'Dona Maria', document });
    await addVisitor({ name: 'MARIA SOUZA', document });
    const events = deliveries.map(({ at, direction, byDoorman }, index) => ({
      ...(byDoorman ? { document } : { visitor_id: cleaner.id }),
      id: index % 3 || undefined,
      at: new Date(at),
      direction,
      gate: 'Portaria',
      method: 'face',
    }));
    let accepted = 0;
    while (events.length > 0) accepted += (await report(events.splice(0, 17))).accepted;
    expect(accepted).toBe(deliveries.length / 2);

    const rowFor = async (first, next) => {
      const range = `from=${addDays(firstDay, first)}&to=${addDays(firstDay, next - 1)}`;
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

    const edges = [0, ...cuts.toSorted((a, b) => a - b), lastDay];
    const parts = (await Promise.all(edges.slice(1).map((next, index) => rowFor(edges[index], next)))).flat();
    for (const figure of ['minutes', 'long_stay_minutes', 'days', 'no_exit', 'lone_exits'])
      expect(sum(parts, figure), figure).toBe(whole[figure]);
    expect(sum(parts, 'visits') - sum(parts, 'began_earlier')).toBe(whole.visits);
  };
  await fc.assert(fc.asyncProperty(scenario, check), { seed: 10, numRuns: 25 });
});
