export const m0012SignIns = `
create table gate_keys (
  condominium_id uuid primary key references condominiums,
  key_hash text not null unique,
  created_at timestamptz(3) not null
);

alter table sessions add shared boolean not null default false;
create index on sessions (identifier);
create table session_residents (
  session_id uuid references sessions on delete cascade,
  resident_id uuid references residents,
  primary key (session_id, resident_id)
);
create index on session_residents (resident_id);

-- A sign-in belongs to those whom it reaches today, or else to those who had its e-mail or phone and left.
insert into session_residents
select session_id, resident_id from (
  select sessions.id as session_id, residents.id as resident_id,
    rank() over (partition by sessions.id order by residents.history_from is null) as place
  from sessions join residents on residents.email = sessions.identifier or residents.phone = sessions.identifier
) as holders where place = 1;
update sessions set shared = true where id in (
  select session_id from session_residents join residents on residents.id = resident_id
  group by session_id having count(distinct document) > 1
);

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
