/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type OccurrenceRepliesItem = {
  body: string;
  created_at: string;
};
