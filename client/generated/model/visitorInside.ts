/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export interface VisitorInside {
  visitor_id: string;
  /** Finds this person as a `visitor_id` filter, whatever becomes of their registrations */
  person_id: string;
  name: string;
  arrived_at: string;
}
