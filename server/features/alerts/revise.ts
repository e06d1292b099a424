import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import type { AlertParams } from './wording.ts';

/** The types of alert whose record the provider can correct. An index finds these by `ref_id`. */
type Revisable = 'message' | 'package_arrived';

const alertsAbout = (tx: Tx, type: Revisable, refId: string) =>
  tx
    .updateTable('alerts')
    .where('type', '=', sql.lit(type))
    .where('ref_id', '=', refId)
    .where('withdrawn', '=', false);

/** Makes a record's alerts say what the record says now. Those that were read stay read. */
export async function correctAlerts<Type extends Revisable>(
  tx: Tx,
  type: Type,
  refId: string,
  params: AlertParams[Type],
): Promise<void> {
  await alertsAbout(tx, type, refId)
    .set({ params: jsonb(params) })
    .where(sql<boolean>`params <> ${jsonb(params)}`)
    .execute();
}

/** Takes a record's alerts out of the inboxes, and keeps their rows. The record may then alert the same people again. */
export async function withdrawAlerts(tx: Tx, type: Revisable, refId: string): Promise<void> {
  await alertsAbout(tx, type, refId).set({ withdrawn: true, once_key: null }).execute();
}
