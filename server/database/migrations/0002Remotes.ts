export const m0002Remotes = `
create table remotes (
  id uuid primary key,
  condominium_id uuid not null references condominiums,
  unit_id uuid not null references units,
  serial text not null,
  serial_key text not null,
  label text,
  retired boolean not null,
  battery_pct smallint check (battery_pct between 0 and 100),
  low boolean not null default false,
  last_seen timestamptz(3),
  last_alert_at timestamptz(3),
  reassigned_at timestamptz(3),
  created_at timestamptz(3) not null,
  constraint remotes_serial_unique unique (condominium_id, serial_key)
);
create index on remotes (unit_id);

create table battery_readings (
  remote_id uuid not null references remotes,
  at timestamptz(3) not null,
  battery_pct smallint check (battery_pct between 0 and 100),
  low boolean not null,
  primary key (remote_id, at)
);
`;
