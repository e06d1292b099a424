import { type InferResult, sql } from 'kysely';
import type { z } from 'zod';
import type { Context, CurrentResident } from '../../context.ts';
import type { Db } from '../../database/tables.ts';
import { type DateRange, resolveRange, withinRange } from '../../lists/dateRange.ts';
import { hasWords } from '../../lists/nameSearch.ts';
import { newestFirst, pageQuery } from '../../lists/paging.ts';
import { inSlices } from '../../time/turns.ts';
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

/** A search by name may read a unit's whole history, and one statement holds up the embedded database. */
const unitsSearchedAtOnce = 10;

export async function pageForProvider({ db, clock }: Context, query: z.output<typeof providerPassagesQuery>) {
  const { time_zone } = await (query.unit_id
    ? unitInBody(db, query.unit_id)
    : condominiumInBody(db, query.condominium_id ?? ''));
  const ofUnit = matchingPassages(db, resolveRange(query, time_zone, clock.now()), query)
    .select(['voided_at', 'standing'])
    .where('standing', '=', query.standing)
    .where('unit_id', '=', sql.ref<string>('units.id'));
  type Passage = InferResult<typeof ofUnit>[number];
  /** Each unit's newest `limit + 1` passages. */
  const pagesOf = (unitIds: string[], limit: number) => {
    const page = pageQuery(ofUnit, ['at', 'id'], { cursor: query.cursor, limit });
    const pages = sql<Passage>`(select page.* from unnest(${unitIds}::uuid[]) as units (id), lateral ${page} as page)`;
    return db.selectFrom(pages.as('passages')).selectAll();
  };

  // The index is by unit. A page can hold passages only of the units whose newest ones are newest, so just those are read.
  const units = await db.selectFrom('units').select('id').where(inScope('units.id', query)).execute();
  const newest: Passage[] = [];
  for await (const slice of inSlices(
    units.map(({ id }) => id),
    query.person ? unitsSearchedAtOnce : 1_000,
  ))
    newest.push(...(await pagesOf(slice, 0).execute()));
  const position = ({ at, id }: Passage) => at + id;
  const latest = newest.sort((a, b) => (position(a) < position(b) ? 1 : -1)).slice(0, query.limit + 1);
  const candidates = pagesOf(
    latest.map(({ unit_id }) => unit_id),
    query.limit,
  );
  return newestFirst(db, providerAccessLogShape, candidates, ['at', 'id'], query);
}
