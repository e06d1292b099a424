import type { Db } from '../../database/tables.ts';
import { reachedBy } from '../../http/guards.ts';
import { publish, tellStaff } from '../../realtime/events.ts';
import type { EditableDetails } from '../buildings/tables.ts';

/**
 * Locks and gives the records of one person, one for each of their units: those that the sign-in reaches and that hold
 * the same document as the record in use. A family may share an e-mail or a phone, but not a document.
 */
export const lockOwnRecords = (tx: Db, identifier: string, residentId: string) =>
  tx
    .selectFrom('residents')
    .select(['id', 'email', 'phone', 'photo_url'])
    .where(reachedBy(identifier))
    .where('document', '=', tx.selectFrom('residents').select('document').where('id', '=', residentId))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

export const tellDevices = (tx: Db, residentId: string) =>
  publish(tx, 'resident_frame', { residentId, frame: { type: 'account_changed' } });

/** Changes the records, and tells the resident's other devices and the provider's console. */
export async function changeOwnRecords(
  tx: Db,
  records: { id: string }[],
  changes: Partial<EditableDetails> | { photo_url?: string },
) {
  for (const { id } of records) {
    await tx.updateTable('residents').set(changes).where('id', '=', id).execute();
    await tellDevices(tx, id);
  }
  await tellStaff(tx, 'residents', ...records);
}
