import { searchKey } from '@concierge/rules';
import type { Tx } from '../../database/tables.ts';
import { notEnabled } from '../../http/errors.ts';
import { publish, tellStaff } from '../../realtime/events.ts';
import type { EditableDetails } from '../buildings/tables.ts';
import { personRecords, reachedBy } from '../signIn/reach.ts';

/**
 * Locks and gives the records of one person, one for each of their units, among those that the sign-in reaches. Refuses
 * a sign-in that ended, or lost this person, after the guard let it in.
 */
export async function lockOwnRecords(tx: Tx, sessionId: string, residentId: string) {
  const reached = personRecords(tx).select('photo_url').where(reachedBy(sessionId)).orderBy('id');
  await reached.forNoKeyUpdate().execute();
  // Read again, since whoever held the lock may have signed this device out.
  const records = await reached.execute();
  const inUse = records.find(({ id }) => id === residentId);
  if (!inUse) throw notEnabled();
  return records.filter((record) => record.person_id === inUse.person_id);
}

export const tellDevices = (tx: Tx, residentId: string) =>
  publish(tx, 'resident_frame', { residentId, frame: { type: 'account_changed' } });

/** Changes the records, and tells the resident's other devices and the provider's console. */
export async function changeOwnRecords(
  tx: Tx,
  records: { id: string }[],
  changes: Partial<EditableDetails> | { photo_url?: string },
) {
  const name_key = 'name' in changes && changes.name ? searchKey(changes.name) : undefined;
  for (const { id } of records) {
    await tx
      .updateTable('residents')
      .set({ ...changes, name_key })
      .where('id', '=', id)
      .execute();
    await tellDevices(tx, id);
  }
  await tellStaff(tx, 'residents', ...records);
}
