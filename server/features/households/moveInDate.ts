import { type Day, dayOf } from '@concierge/rules';
import { type Residency, type Timeline, wasEverOpen } from './timeline.ts';

export interface AskedDate {
  moved_in_on?: Day | null;
  /** A roster's date for a unit's first residents who have none. */
  default_moved_in_on?: Day;
  backdate?: boolean | null;
}

export type DateRefusal = 'earlier_residency' | 'not_first_residents';

/** A unit's first residents are those added on the day that it first had any. */
const isFirstResident = ({ added_at, time_zone, closed_until }: Residency, { residencies }: Timeline) =>
  closed_until === null &&
  residencies
    .filter((other) => wasEverOpen(other) && other.added_at < added_at)
    .every((other) => dayOf(other.added_at, time_zone) === dayOf(added_at, time_zone));

/**
 * Gives the residency the date that was asked for, or says why not. `earlierMoveIns` are the first days of the person's
 * earlier residencies.
 */
export function takeMoveInDate(
  asked: AskedDate,
  residency: Residency,
  timeline: Timeline,
  earlierMoveIns: Day[],
): DateRefusal | undefined {
  const day = asked.moved_in_on ?? (residency.date_source === 'none' ? asked.default_moved_in_on : undefined);
  if (asked.backdate) residency.backdated = true;
  if (!day) return undefined;
  if (!asked.moved_in_on && !isFirstResident(residency, timeline)) return 'not_first_residents';
  // Other systems keep one date for a person, and send it again wherever that person moves.
  if (day < residency.moved_in_on && !asked.backdate && earlierMoveIns.includes(day))
    return 'earlier_residency';

  if (day !== residency.moved_in_on) residency.backdated = asked.backdate ?? false;
  residency.moved_in_on = day;
  residency.date_source = asked.moved_in_on ? 'given' : 'default';
  return undefined;
}
