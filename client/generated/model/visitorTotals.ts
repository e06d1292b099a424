/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { VisitorTotalsAttendance } from './visitorTotalsAttendance.ts';
import type { VisitorTotalsStatus } from './visitorTotalsStatus.ts';

export interface VisitorTotals {
  /** The person's latest registration */
  visitor_id: string;
  name: string;
  /** Active while any registration is; otherwise that of the latest */
  status: VisitorTotalsStatus;
  /** Expected until the pass or the range ends */
  attendance: VisitorTotalsAttendance;
  /**
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  visits: number;
  /**
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  days: number;
  /**
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  minutes: number;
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
  last_arrived_at: string | null;
}
