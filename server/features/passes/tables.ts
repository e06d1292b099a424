import type { ColumnType } from 'kysely';
import type { Instant, OptionalInstant } from '../../database/tables.ts';
import type { Verdict } from './shapes.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    /** Until it is voided, a pass follows its visitor's dates and status. */
    access_passes: {
      id: string;
      visitor_id: string;
      /** The one resident who is shown the code. Null for a pass from release 1.0.0, which did not record it. */
      resident_id: string | null;
      code: string;
      /** Set for good. It is the reason that the gate is given. */
      void_reason: 'cancelled' | 'expired' | null;
      /** A common area, or null for the main entrance. */
      area_id: string | null;
      /** The latest use. */
      used_at: OptionalInstant;
      /** The answers that a gate's retry may ask for again. */
      recent_checks: ColumnType<{ key: string; at: number; verdict: Verdict }[], never, string>;
      created_at: Instant;
    };
  }
}
