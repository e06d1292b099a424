/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { RemoteDetailHistory } from './remoteDetailHistory.ts';

export interface RemoteDetail {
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
  /** A week after `last_alert_at`, while that is ahead. No alert comes before it */
  next_reminder_at: string | null;
  replaced_at: string | null;
  history: RemoteDetailHistory;
}
