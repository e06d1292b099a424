/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { AlertType } from './alertType.ts';

export interface Alert {
  id: string;
  resident_id: string;
  type: AlertType;
  title: string;
  body: string;
  /** The visitor, remote, package, vehicle or message */
  ref_id: string | null;
  read_at: string | null;
  created_at: string;
}
