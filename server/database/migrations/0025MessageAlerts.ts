export const m0025MessageAlerts = `
alter table messages add units_to_alert uuid[];
create index on messages (id) where units_to_alert is not null;
`;
