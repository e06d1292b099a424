export const m0013Batteries = `
alter table battery_readings drop constraint battery_readings_pkey, add column stamp timestamptz(3);
update battery_readings set stamp = at;
create unique index on battery_readings (remote_id, stamp);
create index on battery_readings (remote_id, at);

alter table remotes
  add column battery_type text,
  add column resident_label text,
  add column named_at timestamptz(3);

create table battery_messages (
  alert_id uuid primary key references alerts,
  due_at timestamptz(3) not null,
  first_tried_at timestamptz(3)
);
create index on battery_messages (due_at);

create table resident_languages (
  resident_id uuid primary key references residents,
  language text not null
);
`;
