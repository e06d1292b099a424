// A transaction takes the locks that it needs in this file's order, so that none deadlock.
import type { CurrentResident } from '../../context.ts';
import { lockName } from '../../database/sqlParts.ts';
import type { Db } from '../../database/tables.ts';
import { notEnabled } from '../../http/errors.ts';

/** Imports, and changes to one condominium's residents and remotes, take turns, so each sees all of the one before. */
export const lockRoster = (tx: Db, condominiumId: string) => lockName(tx, `roster ${condominiumId}`);

/**
 * Makes this resident's other writes wait, and their move-out too, which then undoes whatever this one adds. Refuses
 * someone who left after the guard let them in.
 */
export async function lockResident(tx: Db, { id, unit_id }: CurrentResident): Promise<void> {
  await tx
    .selectFrom('residents')
    .select('id')
    .where((row) => row.and({ id, unit_id, moved_out: false }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notEnabled);
}

/** Departures from a unit, and changes to its visitors, take turns. */
export const lockUnit = (tx: Db, unitId: string) => lockName(tx, `unit ${unitId}`);
