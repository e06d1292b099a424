const sharedReads = `
alter table access_logs
  add column standing text not null default 'sure',
  add column standing_by_dates text,
  add column shared_with uuid[];
create index on access_logs (person_id, at) where shared_with is not null;
create index on access_logs (unit_id, at) where standing = 'unsure';
`;

const replays = `
create index on access_logs (at, hashtextextended(unit_id::text || coalesce(remote_id::text, person_key) || gate, 0))
  where person_id is null;
`;

const corrections = `
alter table people add column corrected_to uuid references people, add column corrected_at timestamptz(3);
`;

// `after_exit` also marked entries that came seconds after an exit, so those people are paired again.
const tiedEntries = `
insert into people_to_pair select distinct person_id from visits where after_exit on conflict do nothing;
`;

export const m0021SharedReads = sharedReads + replays + corrections + tiedEntries;
