import type { Generated } from 'kysely';
import type { Instant, OptionalInstant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    remotes: {
      id: string;
      condominium_id: string;
      unit_id: string;
      serial: string;
      serial_key: string;
      /** The provider's. `remoteLabel` gives the name to show. */
      label: string | null;
      resident_label: string | null;
      named_at: OptionalInstant;
      battery_type: string | null;
      retired: boolean;
      battery_pct: number | null;
      low: Generated<boolean>;
      /** The time of the newest reading, which `battery_pct` and `low` come from. */
      last_seen: OptionalInstant;
      last_alert_at: OptionalInstant;
      /** When a resident said that the battery was changed. The first reading from then on clears it. */
      battery_changed_at: OptionalInstant;
      /** When it was last given to another unit, whose residents see no readings from before. */
      reassigned_at: OptionalInstant;
      created_at: Instant;
    };
    /** How many battery SMS a condominium had on the last day that it had any. */
    battery_sms_counts: { condominium_id: string; sms_day: string; sms_count: number };
    /** Each rise in level that the next week did not take back, and the reading before it. Derived from the readings. */
    battery_replacements: { remote_id: string; at: Instant; old_at: Instant; old_pct: number | null };
    battery_readings: {
      remote_id: string;
      /** When it counts: its stamp, or its arrival if it had none or was stamped ahead. */
      at: Instant;
      /** The time that the device gave, by which a replay is known. */
      stamp: OptionalInstant;
      battery_pct: number | null;
      low: boolean;
    };
  }
}
