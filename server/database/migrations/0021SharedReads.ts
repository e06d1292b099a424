import { searchKey } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../sqlParts.ts';
import type { Tx } from '../tables.ts';

const sharedReads = `
alter table access_logs
  add column standing text not null default 'sure',
  add column standing_by_dates text,
  add column shared_read_id uuid;
create index on access_logs (shared_read_id) where shared_read_id is not null;
create index on access_logs (person_id, at) where standing = 'unsure';
create index on access_logs (unit_id, at) where standing = 'unsure';
`;

const replays = `
create index on access_logs (hashtextextended(unit_id::text || gate || coalesce(remote_id::text, person_key), 0), at)
  where person_id is null;
`;

const corrections = `
alter table people add column corrected_to uuid references people, add column corrected_at timestamptz(3);
create index on people (corrected_to) where corrected_to is not null;
`;

const peoplePerUpdate = 5_000;

/** `all_names` ran a person's names together. From here on each has a line of its own. */
async function separateNames(tx: Tx) {
  const { rows } = await sql<{ id: string; names: string[] }>`
    select people.id, array_agg(distinct registered.name) as names from people
    join (select person_id, name from visitors union all select person_id, name from earlier_registrations) as registered
      on registered.person_id = people.id
    where all_names <> name_key or registered.name <> people.name group by people.id`.execute(tx);
  const lines = rows.map(({ id, names }) => ({ id, keys: ['', ...names.map(searchKey)].join('\n') }));
  while (lines.length > 0)
    await sql`
      update people set all_names = all_names || keys
      from jsonb_to_recordset(${jsonb(lines.splice(0, peoplePerUpdate))}) as given (id uuid, keys text)
      where people.id = given.id`.execute(tx);
}

export const m0021SharedReads = [sharedReads, replays, corrections, separateNames];
