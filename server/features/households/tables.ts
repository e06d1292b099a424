import type { Day } from '@concierge/rules';
import type { Generated } from 'kysely';
import type { Instant, OptionalInstant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    /** One resident's time in one unit. A resident has at least one, and at most one is open. */
    residencies: {
      /** Grows in the order of recording. */
      id: Generated<number>;
      resident_id: string;
      unit_id: string;
      moved_in_on: Day;
      /** `default` is a roster's date for those who have none. With `none`, `moved_in_on` is the day of adding. */
      date_source: 'given' | 'default' | 'none';
      /** It came from a roster. */
      imported: boolean;
      added_at: Instant;
      /** The unit's past up to here was another household's, whatever `moved_in_on` says. */
      closed_until: OptionalInstant;
      /** The provider sent `moved_in_on` with `backdate`, so `closed_until` does not apply. */
      backdated: boolean;
      /** The last day, if one was given. While the residency is open, it is still to come. */
      leaves_on: Day | null;
      /** Whether staff said that leaving on `leaves_on` will be a handover. */
      hands_over: boolean | null;
      /** When the move-out was recorded. */
      left_at: OptionalInstant;
      /** Null while it is open, and for one that was entered as already over, which only keeps its date. */
      departure_id: string | null;
      /** When its move-out was last undone. */
      undone_at: OptionalInstant;
      /** The move that began it was taken back, so it was no other household's arrival. */
      mistaken: boolean;
    };
    /** Residents who left one unit together, with what an undo needs. */
    departures: {
      id: string;
      serial: Generated<number>;
      unit_id: string;
      recorded_at: Instant;
      /** Set when it was a handover. */
      household_ended_at: OptionalInstant;
      /** The unit's residencies with a higher id were added with this departure or after it. */
      last_residency_id: number;
      /** The visitors and vehicles that it cancelled. */
      cancelled_ids: Generated<string[]>;
      /** The visitors, vehicles and alerts that it hid from the next household. */
      hidden_ids: Generated<string[]>;
    };
  }
}
