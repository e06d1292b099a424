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

-- With the remote first, the planner would also use it for other look-ups, and read all of a remote's rows.
create index battery_readings_lowest
  on battery_readings (date_bin('12 hours', at, timestamptz '2000-01-01 00:00Z'), remote_id, low desc, battery_pct, at);

create table battery_replacements (
  remote_id uuid not null references remotes,
  at timestamptz(3) not null,
  old_at timestamptz(3) not null,
  old_pct smallint,
  primary key (remote_id, at, old_at)
);

insert into battery_replacements
select remote_id, at, old_at, old_pct from (
  select remote_id, at, lag(at) over by_time as old_at, lag(battery_pct) over by_time as old_pct,
    not low and coalesce(battery_pct - lag(battery_pct) over by_time >= 25, lag(low) over by_time) as rose
  from battery_readings window by_time as (partition by remote_id order by at)
) as rise
where rose and not exists (
  select from battery_readings as later
  where later.remote_id = rise.remote_id and later.at between rise.at and rise.at + interval '168 hours'
    and (later.low or later.battery_pct <= old_pct + 10) offset 0
)
on conflict do nothing;
`;
