// When a departure can be undone, and what the unit's timeline is afterwards.
import { dayMs } from '@concierge/rules';
import { settleDeparture } from './handover.ts';
import {
  type DepartureRow,
  earliest,
  firstDayStart,
  isHandover,
  isOpen,
  lastHouseholdEnd,
  leaversOf,
  type Timeline,
  wasEverOpen,
} from './timeline.ts';

const undoableForMs = 30 * dayMs;

export const undoRefusals = ['too_late', 'another_household'] as const;
export type UndoRefusal = (typeof undoRefusals)[number];

const fromThenOn = (departure: DepartureRow, { departures }: Timeline) =>
  departures.slice(departures.indexOf(departure));

function hasAnotherHouseholdCome(handover: DepartureRow, timeline: Timeline, now: Date) {
  const before = timeline.departures.slice(0, timeline.departures.indexOf(handover));
  const oldHousehold = [...before.slice(before.findLastIndex(isHandover) + 1), handover]
    .flatMap((departure) => leaversOf(departure, timeline))
    .map(({ resident_id }) => resident_id);
  return timeline.residencies.filter(wasEverOpen).some((residency) => {
    const { id = Infinity, resident_id, left_at, mistaken } = residency;
    if (mistaken || oldHousehold.includes(resident_id)) return false;
    const arrival = firstDayStart(residency);
    const isNewSince = id > handover.last_residency_id || arrival > handover.recorded_at;
    return isNewSince && arrival <= (left_at ?? now.toISOString());
  });
}

export function whyNotUndone(
  departure: DepartureRow,
  timeline: Timeline,
  now: Date,
): UndoRefusal | undefined {
  if (now.getTime() - Date.parse(departure.recorded_at) > undoableForMs) return 'too_late';
  const handover = fromThenOn(departure, timeline).find(isHandover);
  return handover && hasAnotherHouseholdCome(handover, timeline, now) ? 'another_household' : undefined;
}

/**
 * The household has not ended after all, with this departure or a later one. Gives them all, to be taken back and then
 * carried out again for those who are still gone.
 */
export function reopenHousehold(departure: DepartureRow, timeline: Timeline) {
  const affected = fromThenOn(departure, timeline);
  for (const each of affected) each.household_ended_at = null;
  const earlierEnd = lastHouseholdEnd(timeline);
  for (const residency of timeline.residencies.filter(isOpen))
    residency.closed_until &&= earlierEnd && earliest([residency.closed_until, earlierEnd]);
  return affected.map((each) => settleDeparture(each, timeline, undefined));
}
