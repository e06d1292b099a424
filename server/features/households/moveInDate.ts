import { addDays, type Day } from '@concierge/rules';
import { lateRecordingDays } from './timeline.ts';

export interface AskedDate {
  moved_in_on?: Day | null;
  /** A roster's date for everyone who has none. */
  default_moved_in_on?: Day;
  backdate?: boolean | null;
}

export interface MoveInDate {
  moved_in_on: Day;
  date_given: boolean;
  /** Why the date that was asked for was not used. */
  refused_date?: 'earlier_stay' | 'before_departure';
}

interface Past {
  /** The first days of this person's earlier stays. */
  earlierMoveIns: Day[];
  /** The last day on which someone of an earlier household left the unit. */
  lastDeparture: Day | undefined;
}

/** Takes the date that was asked for, unless it would show another household's history by mistake. */
export function chooseMoveInDate(asked: AskedDate, present: MoveInDate, past: Past): MoveInDate {
  const day = asked.moved_in_on ?? (present.date_given ? undefined : asked.default_moved_in_on);
  if (!day) return present;
  if (day < present.moved_in_on && !asked.backdate) {
    // Other systems keep one date for a person, and send it again wherever that person moves.
    if (past.earlierMoveIns.includes(day)) return { ...present, refused_date: 'earlier_stay' };
    // A date meant for the building's long-time residents does not fit a unit that has changed hands since.
    if (!asked.moved_in_on && past.lastDeparture && addDays(day, lateRecordingDays) < past.lastDeparture)
      return { ...present, refused_date: 'before_departure' };
  }
  return { moved_in_on: day, date_given: true };
}
