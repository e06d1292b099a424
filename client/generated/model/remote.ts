/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { RemoteCondition } from './remoteCondition.ts';

export interface Remote {
  id: string;
  unit_id: string;
  serial: string;
  /**
     * The residents' name for it, or else the provider's
     * @nullable
     */
  label: string | null;
  /** @nullable */
  battery_type: string | null;
  /** Null when the receiver reports only a flag, or was never heard */
  battery_pct: number | null;
  low: boolean;
  /** `silent` when the last reading was not low and is over 14 days old; `unheard` before the first */
  condition: RemoteCondition;
  last_seen: string | null;
  last_alert_at: string | null;
  /** Its last alert is not settled. This can outlast `low`, as after 19% and then 21% */
  alert_stands: boolean;
  /** When a resident said that the battery was changed. Null once the gate has read it since */
  battery_changed_at: string | null;
  retired: boolean;
}
