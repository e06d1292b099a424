/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { Condominium } from './condominium.ts';
import type { ResidentAlertPrefs } from './residentAlertPrefs.ts';
import type { ResidentUnit } from './residentUnit.ts';

export interface Resident {
  id: string;
  unit_id: string;
  /** The same for all of one person's records */
  person_id: string;
  name: string;
  document: string;
  /** @nullable */
  email: string | null;
  /** @nullable */
  phone: string | null;
  /**
     * A path; the provider puts `/provider` before it
     * @nullable
     */
  photo_url: string | null;
  moved_in_on: string;
  created_at: string;
  /** The e-mail or phone that this sign-in verified */
  auth_user_id: string;
  /** The sign-in has reached several people. Ask which one is there, and send `X-Resident-Id` */
  shared_sign_in: boolean;
  /** @nullable */
  push_token: string | null;
  alert_prefs: ResidentAlertPrefs;
  unit: ResidentUnit;
  condominium: Condominium;
}
