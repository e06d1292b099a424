import { idField } from '@concierge/rules';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Db } from '../../database/tables.ts';
import { invalid, notFound } from '../../http/errors.ts';
import { pagingQuery } from '../../lists/paging.ts';
import { reviewSample } from '../reviewer/sampleIds.ts';

/** The query of the provider's lists. */
export const providerListQuery = pagingQuery.extend({
  condominium_id: idField.optional(),
  unit_id: idField.optional(),
});

/**
 * Keeps the rows whose unit, in the given column, is in the condominium or is the unit that the query names. The store
 * reviewer's invented home is in no list.
 */
export function inScope(unitColumn: string, { condominium_id, unit_id }: z.output<typeof providerListQuery>) {
  const unit = sql.ref(unitColumn);
  const inCondominium = sql`${unit} in (select id from units where condominium_id = ${condominium_id})`;
  return sql<boolean>`${unit} is distinct from ${reviewSample.unitId}
    and ${condominium_id ? inCondominium : sql`true`} and ${unit_id ? sql`${unit} = ${unit_id}` : sql`true`}`;
}

const findCondominium = (db: Db, id: string) =>
  db.selectFrom('condominiums').selectAll().where('id', '=', id).executeTakeFirst();

/** The condominium that a path names. */
export async function condominiumInPath(db: Db, id: string) {
  const condominium = await findCondominium(db, id);
  if (!condominium) throw notFound();
  return condominium;
}

/** The condominium that a body's `condominium_id` names. */
export async function condominiumInBody(db: Db, id: string) {
  const condominium = await findCondominium(db, id);
  if (!condominium)
    throw invalid({ condominium_id: { pt: 'Condomínio desconhecido.', en: 'Unknown condominium.' } });
  return condominium;
}

/** The unit that a body's `unit_id` names, with its condominium's zone. */
export async function unitInBody(db: Db, id: string) {
  const unit = await db
    .selectFrom('units')
    .innerJoin('condominiums', 'condominiums.id', 'units.condominium_id')
    .select(['units.id', 'units.condominium_id', 'condominiums.time_zone'])
    .where('units.id', '=', id)
    .executeTakeFirst();
  if (!unit) throw invalid({ unit_id: { pt: 'Unidade desconhecida.', en: 'Unknown unit.' } });
  return unit;
}

/** Refuses a `PUT` that would take a record, and its history, to another unit or condominium. */
export const cannotMove = (field: string) =>
  invalid({
    [field]: {
      pt: 'Este registro não pode ser movido para lá. Use um novo id.',
      en: 'This record cannot be moved there. Use a new id.',
    },
  });
