import type { AccessMethod, Direction } from '@concierge/rules';
import type { Generated } from 'kysely';
import type { Instant, OptionalInstant } from '../../database/tables.ts';
import type { Standing } from './standings.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    /** Passages. What the gate said of them never changes. */
    access_logs: {
      /** Derived from the event as the gate sent it. */
      id: string;
      unit_id: string;
      /** A visitor's passage has both of these, and any other has neither. A correction moves `person_id`. */
      visitor_id: string | null;
      person_id: string | null;
      remote_id: string | null;
      /** The visitor's name at the time, the remote's, or the one that the gate gave. */
      person_name: string;
      /** The `searchKey` of `person_name`. */
      person_key: string;
      direction: Direction;
      gate: string;
      method: AccessMethod;
      at: Instant;
      voided_at: OptionalInstant;
      /** Always `sure`, except on the copies of a shared read, where settleSharedReads.ts keeps it. */
      standing: Generated<Standing>;
      /**
       * A read that names no unit, of a document that several know, is stored once for each unit whose dates fit. This is
       * the id of its first copy, which may be the only one.
       */
      shared_read_id: string | null;
      /** A copy's standing when no other read tells whose it was. Null when the event or the dates leave no doubt. */
      standing_by_dates: Standing | null;
    };
    /** Derived from `access_logs`, and written only by deriveVisits.ts. */
    visits: {
      /** The id, registration and name are those of the entry that began it. */
      id: string;
      unit_id: string;
      visitor_id: string;
      person_id: string;
      visitor_name: string;
      arrived_at: Instant;
      left_at: OptionalInstant;
      /** The person entered again later. Kept up only for a visit that may still be `inside`. */
      followed: boolean;
      /** See `Stay.afterExit`. */
      after_exit: boolean;
      arrival_gate: string;
      arrival_method: AccessMethod;
      departure_gate: string | null;
      departure_method: AccessMethod | null;
    };
    /** Exits that closed no visit. Derived like `visits`. */
    lone_exits: { person_id: string; unit_id: string; at: Instant };
    /** Filled by a migration after which visits must be derived again. */
    people_to_pair: { person_id: string };
  }
}
