import type { Day } from '@concierge/rules';
import type { Generated } from 'kysely';
import type { Instant, OptionalInstant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    /** One resident's time in one unit. A resident has at least one, and only the latest can be open. */
    stays: {
      /** Grows in the order of recording. */
      id: Generated<number>;
      resident_id: string;
      /** Null for a past stay from release 1.0.0, which kept only its first day. */
      unit_id: string | null;
      moved_in_on: Day;
      /** False when nobody gave a date, so `moved_in_on` is the day of adding. A roster's default may then replace it. */
      date_given: boolean;
      /** It came from a roster. */
      imported: boolean;
      added_at: Instant;
      /** When the departure was recorded. */
      left_at: OptionalInstant;
      /** The whole household left with this departure. */
      handover: boolean;
    };
  }
}
