/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { VisitDay } from './visitDay.ts';

export interface VisitSummary {
  /**
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  visits: number;
  /**
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  visitors: number;
  /**
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  inside_now: number;
  /**
     * Visits with no exit recorded. Durations leave out these and those inside now
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  no_exit: number;
  median_minutes: number | null;
  /**
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  total_minutes: number;
  /** The first day covered, never before `history_from`; after `to` when the cut leaves no day */
  from: string;
  to: string;
  /** The day the resident moved in */
  history_from: string;
  /** The `from` that was asked for is before `history_from` */
  cut_by_history: boolean;
  /** Only days with visits, oldest first */
  days: VisitDay[];
}
