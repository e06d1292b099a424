/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export interface Package {
  id: string;
  unit_id: string;
  /** @nullable */
  carrier: string | null;
  received_at: string;
  picked_up_at: string | null;
}
