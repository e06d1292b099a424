export const m0004Passes = `
create table access_passes (
  id uuid primary key,
  visitor_id uuid not null references visitors,
  code text not null unique,
  area_id uuid,
  used_at timestamptz(3),
  created_at timestamptz(3) not null
);
`;
