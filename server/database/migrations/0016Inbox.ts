export const m0016Inbox = `
create index on alerts (ref_id) where type in ('message', 'package_arrived');

update alerts set withdrawn = true, once_key = null
from packages
where alerts.type = 'package_arrived' and packages.id = alerts.ref_id and packages.unit_id <> alerts.unit_id;

update alerts set params = jsonb_build_object('carrier', carrier, 'collected', picked_up_at is not null)
from packages
where alerts.type = 'package_arrived' and packages.id = alerts.ref_id and not withdrawn
  and (picked_up_at is not null or params ->> 'carrier' is distinct from carrier);

update alerts set params = jsonb_build_object('sender_role', sender_role, 'subject', subject)
from messages
where alerts.type = 'message' and messages.id = alerts.ref_id
  and params <> jsonb_build_object('sender_role', sender_role, 'subject', subject);
`;
