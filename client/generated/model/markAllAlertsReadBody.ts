/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type MarkAllAlertsReadBody = {
  /** Alerts newer than this stay unread */
  up_to?: string;
};
