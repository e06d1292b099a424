import { type InferResult, sql } from 'kysely';
import type { z } from 'zod';
import type { Context, CurrentResident } from '../../context.ts';
import type { Db } from '../../database/tables.ts';
import { type DateRange, resolveRange, withinRange } from '../../lists/dateRange.ts';
import { hasWords } from '../../lists/nameSearch.ts';
import { newestFirst, pageQuery } from '../../lists/paging.ts';
import { condominiumInBody, inScope, unitInBody } from '../buildings/lookups.ts';
import { visibleRange } from '../households/access.ts';
import { personIdOf } from '../visitors/personRecords.ts';
import {
  accessLogShape,
  type PassagesQuery,
  providerAccessLogShape,
  type providerPassagesQuery,
} from './shapes.ts';

/** Keeps the `access_logs` of people whom an operator recorded with no registration. They make no visit. */
export const byNameAlone = sql<boolean>`person_id is null and remote_id is null and method = 'operator'`;

/** A visitor is found by any name that they were registered under, as in reports. */
const isFoundBy = (typed: string) =>
  hasWords(
    sql`concat_ws(' ', person_key, (select all_names from people where people.id = person_id))`,
    typed,
  );

function matchingPassages(db: Db, range: DateRange, query: PassagesQuery) {
  let passages = db
    .selectFrom('access_logs')
    .select(['id', 'unit_id', 'visitor_id', 'remote_id', 'person_name', 'direction', 'gate', 'method', 'at'])
    .where(withinRange('at', range, query.cursor));
  if (query.direction) passages = passages.where('direction', '=', query.direction);
  if (query.person) passages = passages.where(isFoundBy(query.person));
  if (query.visitor_id) passages = passages.where('person_id', '=', personIdOf(query.visitor_id));
  if (query.name_only) passages = passages.where(byNameAlone);
  return passages;
}

export function pageForResident({ db, clock }: Context, resident: CurrentResident, query: PassagesQuery) {
  const passages = matchingPassages(db, visibleRange(query, resident, clock.now()), query)
    .where('unit_id', '=', resident.unit_id)
    .where('standing', '=', 'sure')
    .where('voided_at', 'is', null);
  return newestFirst(db, accessLogShape, passages, ['at', 'id'], query);
}

export async function pageForProvider({ db, clock }: Context, query: z.output<typeof providerPassagesQuery>) {
  const { time_zone } = await (query.unit_id
    ? unitInBody(db, query.unit_id)
    : condominiumInBody(db, query.condominium_id ?? ''));
  const ofUnit = matchingPassages(db, resolveRange(query, time_zone, clock.now()), query)
    .select(['voided_at', 'standing'])
    .where('unit_id', '=', sql.ref<string>('units.id'));
  // The index is by unit. A page can hold passages only of the units whose newest ones are newest, so just those are read.
  const latestUnits = sql`(
    select units.id from units, lateral ${pageQuery(ofUnit, ['at', 'id'], { ...query, limit: 0 })} as newest
    where ${inScope('units.id', query)} order by newest.at desc, newest.id desc limit ${query.limit + 1}
  )`;
  const candidates = sql<InferResult<typeof ofUnit>[number]>`(
    select passage.* from ${latestUnits} as units, lateral ${pageQuery(ofUnit, ['at', 'id'], query)} as passage
  )`;
  return newestFirst(
    db,
    providerAccessLogShape,
    db.selectFrom(candidates.as('passages')).selectAll(),
    ['at', 'id'],
    query,
  );
}
