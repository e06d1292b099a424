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
  /**
     * Only as it already is. See `/me/contact/code`
     * @nullable
     */
  email?: string | null;
  /**
     * Only as it already is. See `/me/contact/code`
     * @nullable
     */
  phone?: string | null;
};
