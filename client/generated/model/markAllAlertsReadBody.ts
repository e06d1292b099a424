/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type MarkAllAlertsReadBody = {
  up_to?: string;
};
