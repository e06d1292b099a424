import { messageNewsMs, type messageSchema } from '@concierge/rules';
import type { z } from 'zod';
import { lockName } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { invalid } from '../../http/errors.ts';
import { pastInstant } from '../../http/pastInstant.ts';
import { tellUnits } from '../../realtime/events.ts';
import { correctAlerts } from '../alerts/revise.ts';
import { cannotMove, condominiumInBody } from '../buildings/lookups.ts';
import { alertFirstUnits } from './alertReaders.ts';

/** Stores a message, starts alerting its readers the first time, and corrects their alerts after that. */
export async function saveMessage(tx: Tx, id: string, given: z.output<typeof messageSchema>, now: Date) {
  const { condominium_id, unit_id = null, sender_role, subject, body } = given;
  const { time_zone } = await condominiumInBody(tx, condominium_id);
  let addressed = tx.selectFrom('units').select('id').where('condominium_id', '=', condominium_id);
  if (unit_id) addressed = addressed.where('id', '=', unit_id);
  const unitIds = (await addressed.execute()).map((unit) => unit.id);
  if (unit_id && unitIds.length === 0)
    throw invalid({
      unit_id: { pt: 'Este condomínio não tem essa unidade.', en: 'This condominium has no such unit.' },
    });

  await lockName(tx, `message ${id}`);
  const before = await tx.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
  if (before && before.condominium_id !== condominium_id) throw cannotMove('condominium_id');
  if (before && before.unit_id !== unit_id) throw cannotMove('unit_id');

  const sent_at = pastInstant(
    given.sent_at ?? before?.sent_at ?? now.toISOString(),
    'sent_at',
    time_zone,
    now,
  );
  const message = { id, condominium_id, unit_id, sender_role, subject, body, sent_at };
  await tx
    .insertInto('messages')
    .values(message)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(message))
    .execute();

  if (before) await correctAlerts(tx, 'message', id, { sender_role, subject });
  else if (now.getTime() - Date.parse(sent_at) <= messageNewsMs)
    await alertFirstUnits(tx, message, unitIds, now);
  await tellUnits(tx, before ? ['messages', 'alerts'] : ['messages'], unitIds);
  return message;
}
