// A record that a draft already made keeps its id, and takes the draft's as its `request_id`, so the draft still finds it.
export const m0026Retries = `
alter table visitors add column request_id uuid;
alter table vehicles add column request_id uuid;
alter table reservations add column request_id uuid;
alter table occurrences add column request_id uuid;
update visitors set request_id = draft.id from saved_drafts as draft where draft.record_id = visitors.id;
update vehicles set request_id = draft.id from saved_drafts as draft where draft.record_id = coalesce(moved_by_request, vehicles.id);
update reservations set request_id = draft.id from saved_drafts as draft where draft.record_id = reservations.id;
update occurrences set request_id = draft.id from saved_drafts as draft where draft.record_id = occurrences.id;
drop table saved_drafts;

alter table access_passes add column recent_checks jsonb not null default '[]';
`;
