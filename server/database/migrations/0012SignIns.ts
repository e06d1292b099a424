export const m0012SignIns = `
create table gate_keys (
  condominium_id uuid primary key references condominiums,
  key_hash text not null unique,
  created_at timestamptz(3) not null
);

alter table sessions
  add resident_ids uuid[] not null default '{}',
  add shared boolean not null default false;

-- A sign-in belongs to those whom it reaches today, or else to those who had its e-mail or phone and left.
update sessions set (resident_ids, shared) = (
  select coalesce(array_agg(id), '{}'), count(distinct (document, first_name)) > 1 from (
    select id, document, lower(split_part(provided ->> 'name', ' ', 1)) as first_name,
      rank() over (order by history_from is null) as place
    from residents where email = sessions.identifier or phone = sessions.identifier
  ) as holders where place = 1
);
create index on sessions (identifier);
create index on sessions using gin (resident_ids) with (fastupdate = off);

alter table one_time_codes
  add asked_by uuid references residents,
  add tries_elsewhere int not null default 0,
  add failed boolean not null default false;
create index on one_time_codes (address, created_at) where not used;
create index on one_time_codes (asked_by) where asked_by is not null;

alter table socket_tickets alter session_id drop not null;
create index on socket_tickets (session_id);

create table contact_changes (
  serial int generated always as identity primary key,
  resident_id uuid not null references residents,
  kind text not null check (kind in ('email', 'phone')),
  old_value text,
  new_value text not null,
  old_holders jsonb not null,
  changed_at timestamptz(3) not null
);
create index on contact_changes (resident_id);
`;
