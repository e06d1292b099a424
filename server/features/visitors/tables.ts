import type { VisitorStatus } from '@concierge/rules';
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
      /** Cancelled by a move-out. */
      host_left: Generated<boolean>;
      /** The latest registration of this document in this unit, which stands for the person in reports. */
      person_id: string;
      person_name: string;
      /** The `searchKey` of `person_name`. */
      person_key: string;
      created_at: Instant;
    };
  }
}
