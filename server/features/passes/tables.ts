import type { ColumnType } from 'kysely';
import type { Instant, OptionalInstant } from '../../database/tables.ts';
import type { Verdict } from './shapes.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    /** Until it is voided, a pass follows its visitor's dates and status. */
    access_passes: {
      id: string;
      visitor_id: string;
      /** The residents who may know the code. It stops working when any of them leaves. */
      shown_to: string[];
      code: string;
      /** The reason that the gate is given. */
      void_reason: 'cancelled' | 'expired' | null;
      /** The departure that voided it. Undoing that one brings the pass back. */
      voided_by: string | null;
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
