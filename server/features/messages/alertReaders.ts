// A message to thousands raises its alerts in short transactions, since one would hold the embedded database for a second.
import type { Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import type { Tables, Tx } from '../../database/tables.ts';
import { raiseAlerts } from '../alerts/raise.ts';

const unitsAtOnce = 100;

type Message = Pick<Selectable<Tables['messages']>, 'id' | 'unit_id' | 'sender_role' | 'subject' | 'sent_at'>;

/** Alerts the first of these units, and stores the rest for `alertRemainingUnits`. */
export async function alertFirstUnits(tx: Tx, message: Message, unitIds: string[], now: Date): Promise<void> {
  const { id, unit_id, sender_role, subject, sent_at } = message;
  const alert = { ref_id: id, params: { sender_role, subject }, happened_at: unit_id ? sent_at : undefined };
  const alerts = unitIds.slice(0, unitsAtOnce).map((unitId) => ({ ...alert, unit_id: unitId }));
  await raiseAlerts(tx, 'message', alerts, now);
  const units_to_alert = unitIds.length > unitsAtOnce ? unitIds.slice(unitsAtOnce) : null;
  await tx.updateTable('messages').set({ units_to_alert }).where('id', '=', id).execute();
}

/** Finishes one message's alerts, or those of every message that a stopped server left unfinished. */
export async function alertRemainingUnits({ db, clock }: Context, id?: string): Promise<void> {
  async function alertMore(tx: Tx) {
    const message = await tx
      .selectFrom('messages')
      .selectAll()
      .where('units_to_alert', 'is not', null)
      .where((row) => row.and({ id }))
      .limit(1)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (message?.units_to_alert) await alertFirstUnits(tx, message, message.units_to_alert, clock.now());
    return message !== undefined;
  }
  while (await db.transaction().execute(alertMore));
}
