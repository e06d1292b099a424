import { type commonAreaSchema, usualAreaHours } from '@concierge/rules';
import type { z } from 'zod';
import type { Tx } from '../../database/tables.ts';
import { invalid } from '../../http/errors.ts';
import { tellCondominium } from '../../realtime/events.ts';
import { cannotMove, condominiumInBody } from '../buildings/lookups.ts';

export async function saveArea(tx: Tx, id: string, given: z.output<typeof commonAreaSchema>, now: Date) {
  const { condominium_id } = given;
  await condominiumInBody(tx, condominium_id);
  const storedHours = await tx
    .selectFrom('common_areas')
    .select(['opens_hour', 'closes_hour'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const area = { ...usualAreaHours, ...storedHours, ...given };
  const { opens_hour, closes_hour, slot_hours } = area;
  if (opens_hour + slot_hours > closes_hour)
    throw invalid({
      slot_hours: {
        pt: `O horário deve caber entre opens_hour (${opens_hour}) e closes_hour (${closes_hour}).`,
        en: `A slot must fit between opens_hour (${opens_hour}) and closes_hour (${closes_hour}).`,
      },
    });
  await tellCondominium(tx, ['reservations'], condominium_id);
  return tx
    .insertInto('common_areas')
    .values({ ...area, id, created_at: now })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(area).where('common_areas.condominium_id', '=', condominium_id),
    )
    .returningAll()
    .executeTakeFirstOrThrow(() => cannotMove('condominium_id'));
}
