import type { CancelReason, VisitorStatus } from '@concierge/rules';
import type { Generated } from 'kysely';
import type { Instant, Json, OptionalInstant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    visitors: {
      id: string;
      serial: Generated<number>;
      unit_id: string;
      /** Null for a visitor registered at the gate. */
      created_by: string | null;
      name: string;
      document: string;
      phone: string | null;
      valid_from: Instant;
      valid_until: Instant;
      recurring: boolean;
      /** The fields of the provider's last `PUT`, to tell what the next one changes. */
      provided: Json<Record<string, unknown>> | null;
      /** Up to an hour behind the clock. Read it through `statusAt`. */
      status: VisitorStatus;
      cancelled_at: OptionalInstant;
      cancel_reason: CancelReason | null;
      /** When the household that it belonged to left the unit. */
      household_left_at: OptionalInstant;
      person_id: string;
      /** After an edit, reports count this record only from here on. The days before are in `earlier_registrations`. */
      counts_from: OptionalInstant;
      created_at: Instant;
    };
    /** One document and one `identityOf` in one unit, however often registered. */
    people: {
      id: Generated<string>;
      unit_id: string;
      document: string;
      identity: string;
      /** As the person's latest registration has it. */
      name: string;
      /** The `searchKey` of `name`. */
      name_key: string;
      /** The `searchKey` of every name that the person was ever registered under, one a line. */
      all_names: string;
      /** Set once the document was corrected. The row then only leads to the person, from their old id or document. */
      corrected_to: string | null;
      corrected_at: OptionalInstant;
    };
    /** What a visitor's record said before it got new dates, or was edited into someone else. */
    earlier_registrations: {
      serial: Generated<number>;
      visitor_id: string;
      unit_id: string;
      person_id: string;
      name: string;
      valid_from: Instant;
      valid_until: Instant;
      /** The part of those dates that was already past, which reports go on showing. It may be empty. */
      counts_from: Instant;
      counts_until: Instant;
      replaced_at: Instant;
    };
  }
}
