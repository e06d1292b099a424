/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { ReservationStatus } from './reservationStatus.ts';

export interface Reservation {
  starts_at: string;
  ends_at: string;
  /** The last instant at which the resident may cancel */
  cancel_until: string;
  id: string;
  area_id: string;
  area_name: string;
  resident_id: string;
  unit_id: string;
  status: ReservationStatus;
  created_at: string;
}
