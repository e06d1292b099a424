/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { RemoteDetailHistory } from './remoteDetailHistory.ts';

export interface RemoteDetail {
  id: string;
  serial: string;
  /** @nullable */
  label: string | null;
  /** @nullable */
  battery_pct: number | null;
  low: boolean;
  /** @nullable */
  last_seen: string | null;
  /** @nullable */
  last_alert_at: string | null;
  retired: boolean;
  /** @nullable */
  next_reminder_at: string | null;
  /** @nullable */
  replaced_at: string | null;
  history: RemoteDetailHistory;
}
