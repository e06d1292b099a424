export const m0001Accounts = `
create table condominiums (
  id uuid primary key,
  name text not null,
  status text not null check (status in ('active', 'suspended')),
  reservations_enabled boolean not null,
  qr_access_enabled boolean not null,
  concierge_phone text not null,
  plate_rotation_city boolean not null,
  time_zone text not null,
  created_at timestamptz(3) not null
);

create table units (
  id uuid primary key,
  condominium_id uuid not null references condominiums,
  label text not null,
  created_at timestamptz(3) not null
);
create index on units (condominium_id);

create table residents (
  id uuid primary key,
  unit_id uuid not null references units,
  name text not null,
  document text not null,
  email text,
  phone text,
  provided jsonb not null,
  photo_url text,
  push_token text,
  alert_prefs jsonb not null default '{}',
  moved_in_on date not null,
  earlier_move_ins jsonb not null default '[]',
  moved_out boolean not null,
  created_at timestamptz(3) not null
);
create index on residents (unit_id);
create index on residents (email);
create index on residents (phone);

create table one_time_codes (
  id uuid primary key,
  serial bigint generated always as identity,
  identifier text not null,
  purpose text not null,
  code_hash text not null,
  address text not null,
  known boolean not null,
  tries int not null default 0,
  used boolean not null default false,
  created_at timestamptz(3) not null
);
create index on one_time_codes (identifier, serial);
create index on one_time_codes (created_at);

create table sessions (
  id uuid primary key,
  token_hash text not null unique,
  identifier text not null,
  created_at timestamptz(3) not null
);

create table socket_tickets (
  ticket_hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  expires_at timestamptz(3) not null
);

create table alerts (
  id uuid primary key default gen_random_uuid(),
  resident_id uuid not null references residents,
  unit_id uuid not null references units,
  type text not null,
  params jsonb not null,
  ref_id uuid,
  once_key text,
  read_at timestamptz(3),
  created_at timestamptz(3) not null
);
create index on alerts (resident_id, created_at, id);
create index on alerts (resident_id) where read_at is null;
create unique index on alerts (resident_id, once_key, unit_id) where once_key is not null;
`;
