export const m0013Batteries = `
alter table battery_readings drop constraint battery_readings_pkey, add column stamp timestamptz(3);
update battery_readings set stamp = at;
create unique index on battery_readings (remote_id, stamp);
create index on battery_readings (remote_id, at);
`;
