const tables = `
create table stays (
  id bigint generated always as identity primary key,
  resident_id uuid not null references residents,
  unit_id uuid references units,
  moved_in_on date not null,
  date_given boolean not null,
  imported boolean not null,
  added_at timestamptz(3) not null,
  left_at timestamptz(3),
  handover boolean not null,
  check (left_at is not null or (unit_id is not null and not handover))
);
create index on stays (resident_id, id);
create index on stays (unit_id);

alter table residents add column history_from timestamptz(3);
create index on residents (document);
alter table visitors add column household_left_at timestamptz(3);
alter table vehicles add column household_left_at timestamptz(3), add column moved_by_request uuid;
alter table alerts add column withdrawn boolean not null default false;
`;

// Release 1.0.0 kept no time of departure, so a past stay ends when its resident was added: the earliest it can be.
// Nor did it note whether a date was given. One that is the day of adding counts as given where others came before.
const stays = `
insert into stays (resident_id, moved_in_on, date_given, imported, added_at, left_at, handover)
  select id, day::date, true, false, created_at, created_at, false
  from residents, jsonb_array_elements_text(earlier_move_ins) with ordinality as earlier (day, position)
  order by id, position;

insert into stays (resident_id, unit_id, moved_in_on, date_given, imported, added_at, left_at, handover)
  select residents.id, unit_id, moved_in_on,
    moved_in_on <> (residents.created_at at time zone time_zone)::date or earlier_move_ins <> '[]' or exists (
      select from residents as other
      where other.unit_id = residents.unit_id and (other.moved_out or other.moved_in_on < residents.moved_in_on)
    ),
    false, residents.created_at, case when moved_out then residents.created_at end, false
  from residents join units on units.id = unit_id join condominiums on condominiums.id = condominium_id
  order by residents.created_at, residents.id;

update residents set history_from = moved_in_on::timestamp at time zone time_zone
  from units join condominiums on condominiums.id = condominium_id
  where units.id = residents.unit_id and not moved_out;
`;

// A visitor who was cancelled by a move-out was hidden from everyone who had come in the 24 hours before it, or later.
// It stays in sight only where a housemate from before remains and nobody came in those hours.
const leftBehind = `
update visitors set household_left_at = cancelled_at
  where host_left and (
    select bool_and(history_from < cancelled_at - interval '24 hours') from residents
    where residents.unit_id = visitors.unit_id and history_from < cancelled_at
  ) is not true;
update vehicles set household_left_at = coalesce(removal_requested_at, created_at) where left_behind;

alter table residents drop column moved_in_on, drop column earlier_move_ins, drop column moved_out;
alter table visitors drop column host_left;
alter table vehicles drop column left_behind;
`;

export const m0011Stays = tables + stays + leftBehind;
