/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type CreateReservationBody = {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$ */
  area_id: string;
  /** ISO 8601. Without an offset it is the condominium's local time. */
  starts_at: string;
  /** The end that the resident was shown. When the area's slots now end otherwise, the reply is 409 `length_changed` */
  shown_ends_at?: string;
};
