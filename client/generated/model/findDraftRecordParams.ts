/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type FindDraftRecordParams = {
  draft_id: string;
};
