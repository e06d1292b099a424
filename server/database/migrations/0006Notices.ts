export const m0006Notices = `
create table panic_events (
  id uuid primary key,
  resident_id uuid not null references residents,
  unit_id uuid not null references units,
  idempotency_key text,
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  status text not null check (status in ('sent', 'acknowledged', 'closed')),
  created_at timestamptz(3) not null,
  acknowledged_at timestamptz(3),
  closed_at timestamptz(3)
);
create index on panic_events (resident_id, created_at, id);
create index on panic_events (created_at, id);
create index on panic_events (created_at) where status <> 'closed';

create table messages (
  id uuid primary key,
  condominium_id uuid not null references condominiums,
  unit_id uuid references units,
  sender_role text not null check (sender_role in ('manager', 'janitor', 'doorman')),
  subject text not null,
  body text not null,
  sent_at timestamptz(3) not null
);
create index on messages (condominium_id, sent_at, id) where unit_id is null;
create index on messages (unit_id, sent_at, id);

create table packages (
  id uuid primary key,
  unit_id uuid not null references units,
  carrier text,
  received_at timestamptz(3) not null,
  picked_up_at timestamptz(3) check (picked_up_at >= received_at)
);
create index on packages (unit_id, received_at, id);
`;
