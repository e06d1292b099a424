/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { UpdateMeBodyAlertPrefs } from './updateMeBodyAlertPrefs.ts';

export type UpdateMeBody = {
  /**
     * @minLength 1
     * @maxLength 120
     */
  name?: string;
  alert_prefs?: UpdateMeBodyAlertPrefs;
  /** Refused here. See `/me/contact/code` */
  email?: unknown;
  /** Refused here. See `/me/contact/code` */
  phone?: unknown;
};
