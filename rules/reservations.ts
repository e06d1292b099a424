import { z } from 'zod';
import { idField, instantField, lineField } from './fields.ts';

/** How many confirmed reservations that have not begun a resident may hold. */
export const maxFutureReservations = 2;

export const reservationStatuses = ['confirmed', 'cancelled'] as const;
export type ReservationStatus = (typeof reservationStatuses)[number];

/** An area's hours, unless the provider gives others. */
export const usualAreaHours = { opens_hour: 8, closes_hour: 24 };

const hourOr = (usual: number, hour: z.ZodInt) =>
  hour
    .nullable()
    .transform((given) => given ?? usual)
    .optional()
    .describe(`Left out, it stays as it is. ${usual} for a new area, or when null`);

export const commonAreaSchema = z.object({
  condominium_id: idField,
  name: lineField(80),
  slot_hours: z.int().min(1).max(24),
  max_days_ahead: z.int().min(0).max(730),
  cancel_cutoff_hours: z.int().min(0).max(8760),
  opens_hour: hourOr(usualAreaHours.opens_hour, z.int().min(0).max(23)),
  closes_hour: hourOr(usualAreaHours.closes_hour, z.int().min(1).max(24)),
});

export const reservationSchema = z.object({
  area_id: idField,
  starts_at: instantField,
  shown_ends_at: instantField
    .optional()
    .describe(
      "The end that the resident was shown. When the area's slots now end otherwise, the reply is 409 `length_changed`",
    ),
});

/** A resident may cancel up to and including the instant `cancel_until`. */
export function canCancel(reservation: { cancel_until: string }, now: number): boolean {
  return now <= Date.parse(reservation.cancel_until);
}
