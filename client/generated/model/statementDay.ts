/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { EntryByName } from './entryByName.ts';
import type { StatementDayCheckItem } from './statementDayCheckItem.ts';
import type { VisitRecord } from './visitRecord.ts';

export interface StatementDay {
  date: string;
  /** It is one of the statement's `days` */
  counted: boolean;
  /**
     * Of stays of up to 24 hours, and only the part inside the range
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  minutes: number;
  /** Why the day is to check; empty when it is not */
  check: StatementDayCheckItem[];
  /** Those whose `day` this is, oldest first */
  visits: VisitRecord[];
  /** Exits with no entry */
  lone_exits: string[];
  /** Entries that an operator recorded under a name that may be theirs */
  name_only: EntryByName[];
  /** The exit of a stay over 24 hours whose last day this is */
  long_stay_left_at: string | null;
}
