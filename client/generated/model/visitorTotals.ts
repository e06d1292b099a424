/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { VisitorTotalsAttendance } from './visitorTotalsAttendance.ts';
import type { VisitorTotalsStatus } from './visitorTotalsStatus.ts';

export interface VisitorTotals {
  /** The person's latest registration, or `person_id` when none is left */
  visitor_id: string;
  /** Finds this person as a `visitor_id` filter, whatever becomes of their registrations */
  person_id: string;
  /** The name on their latest registration */
  name: string;
  /** Active while any registration is; otherwise that of the latest. For a past range, as of its end */
  status: VisitorTotalsStatus;
  /** `no_exit`: they entered before the range, at `last_arrived_at`, and no exit is recorded */
  attendance: VisitorTotalsAttendance;
  /** When their dates end, if that is in the range and still to come */
  dates_end_at: string | null;
  /**
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  visits: number;
  /**
     * Visits that began before the range
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  began_earlier: number;
  /**
     * Closed visits that have minutes outside the range
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  cut_visits: number;
  /**
     * The range's visits that are in progress. They have no minutes yet
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  still_inside: number;
  /**
     * Visits with no exit recorded. They have no minutes
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  no_exit: number;
  /**
     * Exits with no entry. They are not visits, but the person came
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  lone_exits: number;
  /**
     * Stays over 24 hours
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  long_stays: number;
  /**
     * Their minutes inside the range
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  long_stay_minutes: number;
  /**
     * Days that leave a doubt, counted once for each person
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  days_to_check: number;
  /**
     * Days on which a visit began, or with a lone exit and no visit
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  days: number;
  /**
     * 1 while they are inside, if the range includes today
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  inside_now: number;
  /**
     * Of stays of up to 24 hours, and only the part inside the range
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  minutes: number;
  last_arrived_at: string | null;
  /** The exit of the visit that began at `last_arrived_at` */
  last_left_at: string | null;
  last_lone_exit_at: string | null;
  inside_since: string | null;
}
