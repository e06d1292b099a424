/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { ResidentAlertPrefs } from './residentAlertPrefs.ts';
import type { ResidentCondominium } from './residentCondominium.ts';
import type { ResidentUnit } from './residentUnit.ts';

export interface Resident {
  id: string;
  name: string;
  /** @nullable */
  email: string | null;
  /** @nullable */
  phone: string | null;
  document: string;
  /** @nullable */
  photo_url: string | null;
  alert_prefs: ResidentAlertPrefs;
  moved_in_on: string;
  unit: ResidentUnit;
  condominium: ResidentCondominium;
}
