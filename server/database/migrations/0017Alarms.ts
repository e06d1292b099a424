export const m0017Alarms = `
alter table condominiums add column duty_phone text;

alter table panic_events
  add column reminders integer not null default 0,
  add column remind_at timestamptz(3);
create index on panic_events (remind_at) where status = 'sent' and remind_at is not null;

alter table photos alter column jpeg set storage external;

create table photo_allowances (
  resident_id uuid primary key references residents,
  used integer not null,
  renews_at timestamptz(3) not null
);
`;
