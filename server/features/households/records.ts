import type { Day } from '@concierge/rules';
import { sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { hasAccess } from './access.ts';

/** Residents as the API shows them, with the first day of their latest stay and whether it has ended. */
export const residentRecords = (db: Db) =>
  db
    .selectFrom('residents')
    .selectAll('residents')
    .select([
      sql<Day>`(select moved_in_on from stays where resident_id = residents.id order by id desc limit 1)`.as(
        'moved_in_on',
      ),
      sql<boolean>`not ${hasAccess}`.as('moved_out'),
    ]);
