export const m0012SignIns = `
create table gate_keys (
  condominium_id uuid primary key references condominiums,
  key_hash text not null unique,
  created_at timestamptz(3) not null
);
`;
