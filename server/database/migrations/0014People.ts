import { identityOf, type Named, searchKey } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../sqlParts.ts';
import type { Tx } from '../tables.ts';

const tables = `
create table people (
  id uuid primary key default gen_random_uuid(),
  unit_id uuid not null references units,
  document text not null,
  identity text not null,
  name text not null,
  name_key text not null,
  all_names text not null,
  unique (document, unit_id, identity)
);
create index on people (unit_id);

create table earlier_registrations (
  serial bigint generated always as identity,
  visitor_id uuid not null references visitors,
  unit_id uuid not null references units,
  person_id uuid not null references people,
  name text not null,
  valid_from timestamptz(3) not null,
  valid_until timestamptz(3) not null,
  counts_from timestamptz(3) not null,
  counts_until timestamptz(3) not null,
  replaced_at timestamptz(3) not null,
  primary key (visitor_id, serial)
);
create index on earlier_registrations (visitor_id);
create index on earlier_registrations (person_id);
create index on earlier_registrations (unit_id, counts_until);

alter table visitors add column counts_from timestamptz(3), drop column person_name, drop column person_key;

alter table access_passes
  add column resident_id uuid references residents,
  add column void_reason text check (void_reason in ('cancelled', 'expired'));
create index on access_passes (visitor_id);

create temporary table spellings (document text, name text, identity text, name_key text) on commit drop;
`;

const rowsPerInsert = 5_000;

async function readNames(tx: Tx) {
  const { rows } = await sql<Named>`select distinct document, name from visitors`.execute(tx);
  for (let start = 0; start < rows.length; start += rowsPerInsert) {
    const spellings = rows
      .slice(start, start + rowsPerInsert)
      .map((row) => ({ ...row, identity: identityOf(row), name_key: searchKey(row.name) }));
    await sql`
      insert into spellings select * from jsonb_populate_recordset(null::spellings, ${jsonb(spellings)})
    `.execute(tx);
  }
}

const regroup = `
analyze spellings;
insert into people (unit_id, document, identity, name, name_key, all_names)
  select unit_id, document, identity,
    (array_agg(name order by least(created_at, valid_until) desc, serial desc))[1],
    (array_agg(name_key order by least(created_at, valid_until) desc, serial desc))[1],
    string_agg(distinct name_key, ' ')
  from visitors join spellings using (document, name)
  group by unit_id, document, identity;
analyze people;
update visitors set person_id = people.id
  from spellings join people using (document, identity)
  where (visitors.unit_id, visitors.document, visitors.name) = (people.unit_id, spellings.document, spellings.name);
alter table visitors add foreign key (person_id) references people;
create index on visitors (person_id);
`;

export const m0014People = [tables, readNames, regroup];
