/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { AlertRecord } from './alertRecord.ts';
import type { AlertType } from './alertType.ts';

export interface Alert {
  id: string;
  resident_id: string;
  type: AlertType;
  title: string;
  body: string;
  /** The visitor, remote, package, vehicle or message */
  ref_id: string | null;
  /** Some fields of that record when the alert was raised: a remote's level and condition */
  record?: AlertRecord;
  read_at: string | null;
  created_at: string;
}
