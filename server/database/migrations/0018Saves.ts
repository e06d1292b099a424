export const m0018Saves = `
create table saved_drafts (
  id uuid primary key,
  record_id uuid not null
);
`;
