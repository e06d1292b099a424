export const m0023Outbox = `
create table outbox (
  kind text not null,
  ref_id uuid not null,
  queued_at timestamptz(3) not null,
  due_at timestamptz(3),
  bundle text,
  channel text,
  claimed_until timestamptz(3),
  times_sent integer not null default 0,
  failed_tries integer not null default 0,
  unsure_tries integer not null default 0,
  refused_bundle text,
  primary key (kind, ref_id)
);
create index on outbox (kind, channel, due_at) where due_at is not null;
create index on outbox (bundle, kind) where due_at is not null;

insert into outbox (kind, ref_id, queued_at, due_at)
select 'battery-messages', alert_id, created_at, due_at from battery_messages join alerts on alerts.id = alert_id;
drop table battery_messages;

insert into outbox (kind, ref_id, queued_at, due_at, times_sent)
select 'unanswered-alarms', id, created_at, remind_at, reminders from panic_events
where status = 'sent' and remind_at is not null;
alter table panic_events drop column remind_at, drop column reminders;

create table battery_sms_counts (
  condominium_id uuid primary key references condominiums,
  sms_day date not null,
  sms_count integer not null
);
`;
