/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type FindDraftRecord200 = {
  /** Null when it has made none */
  record_id: string | null;
};
