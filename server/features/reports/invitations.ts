import { sql } from 'kysely';
import { visitorsSeenBy } from '../households/access.ts';
import { registrationPeriods } from '../visitors/history.ts';
import type { Filter } from './filter.ts';

/** The `registrationPeriods` that cover part of the range. The test of `planned_until` is for the index. */
export const invitationsInRange = ({ resident, start, end, now, people }: Filter) => sql`(
  select period.*, seen.valid_from as registered_from
  from ${registrationPeriods} as period
  join (select id, valid_from from visitors where ${visitorsSeenBy(resident, now)}) as seen on seen.id = visitor_id
  where unit_id = ${resident.unit_id} and ${people} and ${start < end}
    and planned_until > ${start} and period.valid_until > ${start} and period.valid_from < ${end}
)`;
