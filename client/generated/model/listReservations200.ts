/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { Reservation } from './reservation.ts';

export type ListReservations200 = {
  items: Reservation[];
  /** @nullable */
  next_cursor: string | null;
};
