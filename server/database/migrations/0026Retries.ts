// Mobiles that start with 6 or 7 were stored without their 9, which whatever is typed now gains.
const oldMobile = `'^[+]55[1-9]{2}[67][0-9]{7}$'`;
const withNine = (phone: string) => `overlay(${phone} placing '9' from 6 for 0)`;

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

update residents set phone = ${withNine('phone')} where phone ~ ${oldMobile};
update residents set provided = provided || jsonb_build_object('phone', ${withNine("provided ->> 'phone'")}) where provided ->> 'phone' ~ ${oldMobile};
update visitors set phone = ${withNine('phone')} where phone ~ ${oldMobile};
update visitors set provided = provided || jsonb_build_object('phone', ${withNine("provided ->> 'phone'")}) where provided ->> 'phone' ~ ${oldMobile};
update sessions set identifier = ${withNine('identifier')} where identifier ~ ${oldMobile};
update contact_changes set old_value = ${withNine('old_value')} where old_value ~ ${oldMobile};
update contact_changes set new_value = ${withNine('new_value')} where new_value ~ ${oldMobile};
`;
