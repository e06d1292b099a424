/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export interface Slot {
  starts_at: string;
  ends_at: string;
  /** The last instant at which the resident may cancel */
  cancel_until: string;
}
