/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { VisitDay } from './visitDay.ts';
import type { VisitorInside } from './visitorInside.ts';

export interface VisitSummary {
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
     * People with visits
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  visitors: number;
  /** Of whole stays */
  median_minutes: number | null;
  /**
     * Of stays of up to 24 hours, and only the part inside the range
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  total_minutes: number;
  /**
     * People inside at this moment, whatever the range
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  inside_now: number;
  /** Who `inside_now` counts, the last to arrive first */
  inside: VisitorInside[];
  /**
     * People whom an operator let in by name alone. They are only in `/access-logs`
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  name_only: number;
  /** The first day covered, never before `history_from`; after `to` when the cut leaves no day */
  from: string;
  to: string;
  /** The day the resident moved in */
  history_from: string;
  /** The range that was asked for begins before the history does */
  cut_by_history: boolean;
  /** Only days with visits, oldest first */
  days: VisitDay[];
  /** Every day of the range that a visit touches, oldest first */
  stay_days: string[];
  lone_exit_days: string[];
}
