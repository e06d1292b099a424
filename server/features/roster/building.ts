import type { Tx } from '../../database/tables.ts';
import { formerUnits, givenMoveIn, residentRecords } from '../households/records.ts';

const details = ['person_id', 'document', 'email', 'phone', 'provided', 'listed_as', 'history_from'] as const;

/** What the condominium holds before an import. Call it under `lockRoster`. */
export async function readBuilding(tx: Tx, condominiumId: string) {
  const units = tx.selectFrom('units').where('condominium_id', '=', condominiumId);
  const records = await tx
    .selectFrom(
      residentRecords(tx)
        .select(givenMoveIn.as('given_move_in'))
        .where('unit_id', 'in', units.select('id'))
        .as('record'),
    )
    .select(['id', 'unit_id', ...details, 'moved_out', 'given_move_in', 'left_on', 'leaves_on'])
    .orderBy('moved_out')
    .execute();
  const movedAway = await formerUnits(tx, condominiumId)
    .select(['residents.id', ...details])
    .execute();
  return {
    units: await units.select(['id', 'label']).execute(),
    /** The current ones first. Someone who was moved to another unit is also here as moved out of the old one. */
    residents: records.concat(
      movedAway.map((record) => ({ ...record, moved_out: true, given_move_in: null, leaves_on: null })),
    ),
    remotes: await tx
      .selectFrom('remotes')
      .select(['id', 'unit_id', 'serial', 'label', 'battery_type', 'retired'])
      .where('condominium_id', '=', condominiumId)
      .execute(),
  };
}

export type Building = Awaited<ReturnType<typeof readBuilding>>;
export type StoredResident = Building['residents'][number];
export type StoredRemote = Building['remotes'][number];
