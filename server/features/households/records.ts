import type { Day } from '@concierge/rules';
import { type Expression, sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { hasAccess } from './access.ts';

/** The provider's name for a resident, which their own edit does not change. */
export const providedName = sql<string>`coalesce(residents.provided ->> 'name', residents.name)`;

const ofLatestResidency = <Value>(value: Expression<unknown>) =>
  sql<Value>`(
    select ${value} from residencies
    where resident_id = residents.id and residencies.unit_id = residents.unit_id order by id desc limit 1
  )`;

const unitZone = sql`(
  select time_zone from units join condominiums on condominiums.id = condominium_id where units.id = residents.unit_id
)`;
const lastDay = ofLatestResidency(sql`coalesce(leaves_on, (left_at at time zone ${unitZone})::date)`);

/** The move-in date that was given for this resident in particular, if one was. */
export const givenMoveIn = ofLatestResidency<Day | null>(
  sql`case when date_source = 'given' then moved_in_on end`,
);

/** Residents as the API shows them, with the dates of their latest residency and whether it has ended. */
export const residentRecords = (db: Db) =>
  db
    .selectFrom('residents')
    .selectAll('residents')
    .select([
      ofLatestResidency<Day>(sql`moved_in_on`).as('moved_in_on'),
      sql<Day | null>`case when ${hasAccess} then ${ofLatestResidency(sql`leaves_on`)} end`.as('leaves_on'),
      sql<Day | null>`case when not ${hasAccess} then ${lastDay} end`.as('left_on'),
      sql<boolean>`not ${hasAccess}`.as('moved_out'),
    ]);

/** The units of a condominium that residents were moved from under the same id, each with their last day there. */
export const formerUnits = (db: Db, condominiumId: string) =>
  db
    .selectFrom('residencies')
    .innerJoin('units', 'units.id', 'residencies.unit_id')
    .innerJoin('condominiums', 'condominiums.id', 'units.condominium_id')
    .innerJoin('residents', 'residents.id', 'residencies.resident_id')
    .where('condominiums.id', '=', condominiumId)
    .where('departure_id', 'is not', null)
    .whereRef('residencies.unit_id', '<>', 'residents.unit_id')
    .select([
      'residencies.unit_id',
      sql<Day>`coalesce(leaves_on, (left_at at time zone time_zone)::date)`.as('left_on'),
    ]);
