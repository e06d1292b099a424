import { maxFutureReservations, type reservationSchema } from '@concierge/rules';
import type { z } from 'zod';
import type { CurrentResident } from '../../context.ts';
import type { Tx } from '../../database/tables.ts';
import { ApiError, invalid } from '../../http/errors.ts';
import { resolveInstant } from '../../time/zones.ts';
import { lockResident } from '../buildings/locks.ts';
import { announce, areasOf, oneReservation, reservationsOf } from './records.ts';
import { slotAt } from './slots.ts';

const slotUnavailable = () =>
  new ApiError(409, 'slot_unavailable', {
    pt: 'Horário indisponível. Escolha outro.',
    en: 'Slot unavailable. Choose another time.',
  });

const lengthChanged = (hours: number) =>
  new ApiError(409, 'length_changed', {
    pt: `As reservas desta área agora duram ${hours} h. Confira o horário e confirme de novo.`,
    en: `Reservations of this area now last ${hours} h. Check the time and confirm again.`,
  });

function limitReached() {
  const wording = {
    pt: `Você já tem ${maxFutureReservations} reservas futuras. Cancele uma ou espere que ela comece.`,
    en: `You already hold ${maxFutureReservations} future reservations. Cancel one, or wait until it begins.`,
  };
  return new ApiError(422, 'reservation_limit', wording, { fields: { starts_at: wording } });
}

/** A repeat under the same id gives the first reservation. */
export async function book(
  tx: Tx,
  resident: CurrentResident,
  { id, area_id, starts_at, shown_ends_at }: z.output<typeof reservationSchema> & { id: string },
  now: Date,
) {
  await lockResident(tx, resident);
  const own = reservationsOf(tx, resident);
  const earlier = await own.where('reservations.id', '=', id).executeTakeFirst();
  if (earlier) return earlier;

  const area = await areasOf(tx, resident)
    .where('id', '=', area_id)
    .executeTakeFirstOrThrow(() => invalid({ area_id: { pt: 'Área desconhecida.', en: 'Unknown area.' } }));
  const zone = resident.time_zone;
  const { cancel_until, ...period } = slotAt(area, resolveInstant(starts_at, zone), zone, now);
  if (shown_ends_at && resolveInstant(shown_ends_at, zone).toISOString() !== period.ends_at)
    throw lengthChanged(area.slot_hours);

  const held = await own
    .where('status', '=', 'confirmed')
    .where('starts_at', '>', now.toISOString())
    .execute();
  if (held.length >= maxFutureReservations) throw limitReached();

  // Two plain inserts that overlap can deadlock. With `do nothing`, one of them inserts nothing.
  await tx
    .insertInto('reservations')
    .values({
      ...period,
      id,
      area_id,
      resident_id: resident.id,
      unit_id: resident.unit_id,
      status: 'confirmed',
      created_at: now,
    })
    .onConflict((conflict) => conflict.constraint('reservations_no_overlap').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(slotUnavailable);
  await announce(tx, [{ id, condominium_id: resident.condominium_id }]);
  return oneReservation(own, id);
}
