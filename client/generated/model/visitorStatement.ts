/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { StatementDay } from './statementDay.ts';
import type { Visitor } from './visitor.ts';

export interface VisitorStatement {
  /** Finds this person as a `visitor_id` filter, whatever becomes of their registrations */
  person_id: string;
  /** The name on their latest registration */
  name: string;
  /**
     * Days on which a visit began, or with a lone exit and no visit
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  days: number;
  /**
     * Of stays of up to 24 hours, and only the part inside the range
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  minutes: number;
  /**
     * Days that leave a doubt, counted once for each person
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  days_to_check: number;
  /**
     * Their minutes inside the range
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  long_stay_minutes: number;
  inside_since: string | null;
  /** The first day covered, never before `history_from`; after `to` when the cut leaves no day */
  from: string;
  to: string;
  /** The day the resident moved in */
  history_from: string;
  /** The range that was asked for begins before the history does */
  cut_by_history: boolean;
  /** An active registration of theirs, or else the one that ended last */
  visitor: Visitor | null;
  /** The last day that the gate read them, whatever the range */
  last_visit_on: string | null;
  /** The last such day before the range */
  earlier_visit_on: string | null;
  /** The first such day after the range */
  later_visit_on: string | null;
  /** The days on which they came or may have, oldest first */
  rows: StatementDay[];
}
