export const m0003Visits = `
create table visitors (
  id uuid primary key,
  serial bigint generated always as identity,
  unit_id uuid not null references units,
  created_by uuid references residents,
  name text not null,
  document text not null,
  phone text,
  valid_from timestamptz(3) not null,
  valid_until timestamptz(3) not null check (valid_until > valid_from),
  recurring boolean not null,
  provided jsonb,
  status text not null check (status in ('active', 'expired', 'cancelled')),
  cancelled_at timestamptz(3),
  host_left boolean not null default false,
  person_id uuid not null,
  person_name text not null,
  person_key text not null,
  created_at timestamptz(3) not null
);
create index on visitors (unit_id, created_at, id);
create index on visitors (unit_id, document);
create index on visitors (unit_id, valid_until);
create index on visitors (valid_until) where status = 'active';

create table access_logs (
  id uuid primary key,
  unit_id uuid not null references units,
  visitor_id uuid references visitors,
  person_name text,
  person_key text,
  direction text not null check (direction in ('in', 'out')),
  gate text not null,
  method text not null check (method in ('tag', 'remote', 'face', 'qr', 'operator')),
  at timestamptz(3) not null,
  check ((visitor_id is null) <> (person_name is null))
);
create index on access_logs (unit_id, at, id);
create index on access_logs (visitor_id, at) where visitor_id is not null;

create table visits (
  id uuid not null,
  unit_id uuid not null,
  visitor_id uuid not null,
  arrived_at timestamptz(3) not null,
  left_at timestamptz(3),
  followed boolean not null,
  arrival_gate text not null,
  arrival_method text not null,
  departure_gate text,
  departure_method text,
  primary key (visitor_id, arrived_at)
);
create index on visits (unit_id, arrived_at, id);

create table incident_reports (
  id uuid primary key,
  condominium_id uuid not null references condominiums,
  title text not null,
  body text not null,
  occurred_at timestamptz(3) not null
);
create index on incident_reports (condominium_id, occurred_at, id);
`;
