import type { AccessMethod, Direction } from '@concierge/rules';
import type { Instant, OptionalInstant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    access_logs: {
      /** Derived from the condominium and the gate's own id for the event. */
      id: string;
      unit_id: string;
      visitor_id: string | null;
      /** Null for a visitor, who goes by their latest name. */
      person_name: string | null;
      person_key: string | null;
      direction: Direction;
      gate: string;
      method: AccessMethod;
      at: Instant;
    };
    /** Derived from `access_logs`, and written only by `pairAround`. */
    visits: {
      /** The id of the entry that began it. */
      id: string;
      unit_id: string;
      visitor_id: string;
      arrived_at: Instant;
      left_at: OptionalInstant;
      /** The visitor has a later visit. */
      followed: boolean;
      arrival_gate: string;
      arrival_method: AccessMethod;
      departure_gate: string | null;
      departure_method: AccessMethod | null;
    };
  }
}
