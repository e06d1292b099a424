export const m0009Occurrences = `
create table occurrences (
  id uuid primary key,
  resident_id uuid not null references residents,
  unit_id uuid not null references units,
  type text not null check (type in ('suggestion', 'complaint', 'request', 'other')),
  subject text not null,
  body text not null,
  photos jsonb not null check (jsonb_array_length(photos) <= 3),
  status text not null check (status in ('open', 'in_progress', 'answered', 'closed')),
  replies jsonb not null default '[]',
  created_at timestamptz(3) not null
);
create index on occurrences (resident_id, created_at, id);
create index on occurrences (unit_id);
`;
