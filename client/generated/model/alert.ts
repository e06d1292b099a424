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
  /** Some fields of that record as of a standing alert: a remote's level and condition */
  record?: AlertRecord;
  /** When it was read, or else settled. Null while it is unread */
  read_at: string | null;
  /** Set while a battery alert needs nothing more of the resident */
  settled_at: string | null;
  /** When a low reading last made a settled battery alert stand again */
  stood_again_at: string | null;
  created_at: string;
}
