export const m0022SettledAlerts = `
alter table remotes add column battery_changed_at timestamptz(3);

alter table alerts add column settled_at timestamptz(3), add column stood_again_at timestamptz(3);
create index on alerts (ref_id, created_at) where type = 'remote_battery_low';

update alerts set params = params || jsonb_build_object('label', resident_label)
from remotes
where type = 'remote_battery_low' and remotes.id = ref_id and remotes.unit_id = alerts.unit_id
  and resident_label is not null and named_at > alerts.created_at;

update alerts set settled_at = greatest(alerts.created_at, coalesce(reassigned_at, last_seen)),
  params = params || jsonb_build_object('settled_by', 'removal')
from remotes
where type = 'remote_battery_low' and remotes.id = ref_id and (retired or remotes.unit_id <> alerts.unit_id);

update alerts set settled_at = recovered.at, params = params || jsonb_build_object('settled_by', 'reading')
from (
  select alerts.id, reading.at from alerts join remotes on remotes.id = ref_id, lateral (
    select at from battery_readings as reading
    where remote_id = ref_id and at > coalesce((params #>> '{record,last_seen}')::timestamptz, alerts.created_at)
      and not reading.low
      and (params ->> 'battery_pct' is null or reading.battery_pct >= (params ->> 'battery_pct')::int + 25)
    order by at limit 1
  ) as reading
  where type = 'remote_battery_low' and settled_at is null
    and not (remotes.low and last_seen < alerts.created_at + interval '168 hours')
) as recovered
where alerts.id = recovered.id;
`;
