/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export interface Remote {
  id: string;
  unit_id: string;
  serial: string;
  /** @nullable */
  label: string | null;
  /** Null when the receiver reports only a flag, or was never heard */
  battery_pct: number | null;
  low: boolean;
  last_seen: string | null;
  last_alert_at: string | null;
  retired: boolean;
}
