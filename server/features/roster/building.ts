import type { Tx } from '../../database/tables.ts';
import { residentRecords } from '../households/records.ts';

/** What the condominium holds before an import. Call it under `lockRoster`. */
export async function readBuilding(tx: Tx, condominiumId: string) {
  const units = tx.selectFrom('units').where('condominium_id', '=', condominiumId);
  return {
    units: await units.select(['id', 'label']).execute(),
    /** The current ones first. */
    residents: await tx
      .selectFrom(residentRecords(tx).where('unit_id', 'in', units.select('id')).as('record'))
      .select(['id', 'unit_id', 'person_id', 'document', 'email', 'phone', 'provided'])
      .select(['listed_as', 'moved_out', 'left_on', 'leaves_on'])
      .orderBy('moved_out')
      .execute(),
    remotes: await tx
      .selectFrom('remotes')
      .select(['id', 'unit_id', 'serial', 'label', 'retired'])
      .where('condominium_id', '=', condominiumId)
      .execute(),
  };
}

export type Building = Awaited<ReturnType<typeof readBuilding>>;
export type StoredResident = Building['residents'][number];
export type StoredRemote = Building['remotes'][number];
