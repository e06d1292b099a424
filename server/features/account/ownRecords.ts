import type { Db } from '../../database/tables.ts';
import { reachedBy } from '../../http/guards.ts';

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
