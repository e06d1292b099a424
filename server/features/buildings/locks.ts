// A transaction takes the locks that it needs in this file's order, so that none deadlock.
import { sql } from 'kysely';
import type { CurrentResident } from '../../context.ts';
import { lockName } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { notEnabled } from '../../http/errors.ts';
import { hasAccess } from '../households/access.ts';

/** The provider's calls about one resident take turns, even those that move them between condominiums. */
export const lockProvidedResident = (tx: Tx, residentId: string) => lockName(tx, `resident ${residentId}`);

/** Imports, and changes to one condominium's residents and remotes, take turns, so each sees all of the one before. */
export const lockRoster = (tx: Tx, condominiumId: string) => lockName(tx, `roster ${condominiumId}`);

/**
 * Selects and locks these residents, with everyone in the units that they are in or are going to. Otherwise two housemates
 * who move to other condominiums at once would each see the other as staying, and no handover would be recorded.
 */
export function lockHouseholds(tx: Tx, residents: { id: string; unit_id: string }[]) {
  const ids = sql`${residents.map(({ id }) => id)}::uuid[]`;
  const unitIds = sql`${residents.map(({ unit_id }) => unit_id)}::uuid[]`;
  return tx
    .selectFrom('residents')
    .where(
      sql<boolean>`id in (
        select unnest(${ids}) union
        select id from residents where unit_id in (select unnest(${unitIds}) union select unit_id from residents where id = any(${ids}))
      )`,
    )
    .orderBy('id')
    .forNoKeyUpdate();
}

/** Two records of one person that are saved at once, in different condominiums, must find each other. */
export const lockPersonIds = (tx: Tx) => lockName(tx, 'person ids');

/**
 * Makes this resident's other writes wait, and their move-out too, which then undoes whatever this one adds. Refuses
 * someone who left after the guard let them in.
 */
export async function lockResident(tx: Tx, { id, unit_id, person_id }: CurrentResident): Promise<void> {
  await tx
    .selectFrom('residents')
    .select('id')
    .where((row) => row.and({ id, unit_id, person_id }))
    .where(hasAccess)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notEnabled);
}

/** Departures from a unit, and changes to its visitors, take turns. Rows are locked, as a roster may name thousands. */
export async function lockUnits(tx: Tx, unitIds: string[]): Promise<void> {
  await sql`select from units where id = any(${unitIds}::uuid[]) order by id for no key update`.execute(tx);
}

export const lockUnit = (tx: Tx, unitId: string) => lockUnits(tx, [unitId]);
