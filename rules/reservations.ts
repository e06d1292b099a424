import { z } from 'zod';
import { idField, instantField, lineField } from './fields.ts';
import { problem } from './wording.ts';

/** How many confirmed reservations that have not begun a resident may hold. */
export const maxFutureReservations = 2;

export const reservationStatuses = ['confirmed', 'cancelled'] as const;
export type ReservationStatus = (typeof reservationStatuses)[number];

const hourOr = (usual: number, hour: z.ZodInt) =>
  hour
    .nullish()
    .transform((given) => given ?? usual)
    .describe(`Left out, ${usual}`);

export const commonAreaSchema = z
  .object({
    condominium_id: idField,
    name: lineField(80),
    slot_hours: z.int().min(1).max(24),
    max_days_ahead: z.int().min(0).max(730),
    cancel_cutoff_hours: z.int().min(0).max(8760),
    opens_hour: hourOr(8, z.int().min(0).max(23)),
    closes_hour: hourOr(24, z.int().min(1).max(24)),
  })
  .refine(
    (area) => area.opens_hour + area.slot_hours <= area.closes_hour,
    problem(
      {
        pt: 'O horário deve caber entre opens_hour e closes_hour.',
        en: 'A slot must fit between opens_hour and closes_hour, which default to 8 and 24.',
      },
      'slot_hours',
    ),
  );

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
