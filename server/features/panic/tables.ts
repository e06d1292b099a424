import type { PanicStatus } from '@concierge/rules';
import type { Instant, OptionalInstant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    panic_events: {
      id: string;
      resident_id: string;
      /** Where the resident lived at the time. */
      unit_id: string;
      idempotency_key: string | null;
      lat: number | null;
      lng: number | null;
      status: PanicStatus;
      created_at: Instant;
      acknowledged_at: OptionalInstant;
      closed_at: OptionalInstant;
      /** When an operator first acknowledged any of the resident's alarms while this one was open. */
      answered_at: OptionalInstant;
    };
  }
}
