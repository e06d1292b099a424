import { searchKey } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../sqlParts.ts';
import type { Tx } from '../tables.ts';

const columns = `
drop index access_logs_visitor_id_at_idx;
alter table access_logs
  drop constraint access_logs_check,
  add column person_id uuid,
  add column remote_id uuid references remotes,
  add column voided_at timestamptz(3);
create temporary table name_keys (name text primary key, key text) on commit drop;
`;

const namesPerInsert = 5_000;

async function readVisitorNames(tx: Tx) {
  const { rows } = await sql<{ name: string }>`select distinct name from visitors`.execute(tx);
  const keys = rows.map(({ name }) => ({ name, key: searchKey(name) }));
  while (keys.length > 0) {
    const some = jsonb(keys.splice(0, namesPerInsert));
    await sql`insert into name_keys select * from jsonb_populate_recordset(null::name_keys, ${some})`.execute(
      tx,
    );
  }
}

/** Each passage takes its registration's name and person. Copies that were sent again under new ids are voided. */
const passages = `
analyze name_keys;
update access_logs set person_id = visitors.person_id, person_name = visitors.name, person_key = name_keys.key
  from visitors join name_keys using (name) where visitors.id = access_logs.visitor_id;
update access_logs set voided_at = now() where id in (
  select id from (
    select id, row_number() over (
      partition by unit_id, at, direction, gate, coalesce(person_id::text, person_key) order by id
    ) as copy from access_logs
  ) as numbered where copy > 1
);
alter table access_logs
  alter column person_name set not null,
  alter column person_key set not null,
  add foreign key (person_id) references people,
  add check ((visitor_id is null) = (person_id is null));
create index on access_logs (person_id, at) where person_id is not null;
create index on access_logs (unit_id, at) where person_id is null and remote_id is null and method = 'operator';
`;

/** The server fills these as it starts, for everyone in `people_to_pair`, by the rules of its own release. */
const derivedTables = `
drop table visits;
create table visits (
  id uuid not null,
  unit_id uuid not null,
  visitor_id uuid not null,
  person_id uuid not null,
  visitor_name text not null,
  arrived_at timestamptz(3) not null,
  left_at timestamptz(3),
  followed boolean not null,
  after_exit boolean not null,
  arrival_gate text not null,
  arrival_method text not null,
  departure_gate text,
  departure_method text,
  primary key (person_id, arrived_at)
);
create index on visits (unit_id, arrived_at, id);

create table lone_exits (
  person_id uuid not null,
  unit_id uuid not null,
  at timestamptz(3) not null,
  primary key (person_id, at)
);
create index on lone_exits (unit_id, at);

create table people_to_pair (person_id uuid primary key);
insert into people_to_pair select distinct person_id from access_logs where person_id is not null;
`;

export const m0015Passages = [columns, readVisitorNames, passages, derivedTables];
