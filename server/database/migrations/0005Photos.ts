export const m0005Photos = `
create table photos (
  id uuid primary key,
  resident_id uuid not null references residents,
  jpeg bytea not null,
  created_at timestamptz(3) not null
);
`;
