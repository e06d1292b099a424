// The overlap rule compares areas as one-value ranges, since GiST indexes a bare uuid only through an extension.
export const m0007Reservations = `
create table common_areas (
  id uuid primary key,
  condominium_id uuid not null references condominiums,
  name text not null,
  slot_hours int not null,
  max_days_ahead int not null,
  cancel_cutoff_hours int not null,
  opens_hour int not null,
  closes_hour int not null,
  created_at timestamptz(3) not null
);
create index on common_areas (condominium_id);

create type uuid_range as range (subtype = uuid);

create table reservations (
  id uuid primary key,
  area_id uuid not null references common_areas,
  resident_id uuid not null references residents,
  unit_id uuid not null references units,
  starts_at timestamptz(3) not null,
  ends_at timestamptz(3) not null check (ends_at > starts_at),
  status text not null check (status in ('confirmed', 'cancelled')),
  created_at timestamptz(3) not null,
  constraint reservations_no_overlap exclude using gist (
    uuid_range(area_id, area_id, '[]') with =,
    tstzrange(starts_at, ends_at) with &&
  ) where (status = 'confirmed')
);
create index on reservations (resident_id, starts_at, id);
create index on reservations (area_id, ends_at);
create index on reservations (unit_id);
`;
