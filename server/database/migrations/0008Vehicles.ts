export const m0008Vehicles = `
create table vehicles (
  id uuid primary key,
  condominium_id uuid not null references condominiums,
  unit_id uuid not null references units,
  plate text not null,
  plate_key text not null,
  make text not null,
  model text not null,
  color text not null,
  type text not null check (type in ('car', 'motorcycle')),
  status text not null check (status in ('active', 'removal_requested', 'removed')),
  removal_requested_at timestamptz(3),
  created_at timestamptz(3) not null,
  created_by uuid references residents,
  left_behind boolean not null default false
);
create unique index vehicles_plate_unique on vehicles (condominium_id, plate_key) where status <> 'removed';
create index on vehicles (unit_id);
`;
