export const m0024AnsweredAlarms = `
alter table panic_events add column answered_at timestamptz(3);

update panic_events as alarm set answered_at = (
  select min(taken.acknowledged_at) from panic_events as taken
  where taken.resident_id = alarm.resident_id and taken.unit_id = alarm.unit_id
    and (taken.id = alarm.id
      or taken.acknowledged_at > alarm.created_at and taken.acknowledged_at < coalesce(alarm.closed_at, 'infinity'))
);
`;
