import { randomUUID } from 'node:crypto';
import { isPlaceholderDocument, searchKey } from '@concierge/rules';
import { sql } from 'kysely';
import { type Identified, personKey, shareContact } from '../../features/households/samePerson.ts';
import { jsonb } from '../sqlParts.ts';
import type { Tx } from '../tables.ts';

const tables = `
create table departures (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  unit_id uuid not null references units,
  recorded_at timestamptz(3) not null,
  household_ended_at timestamptz(3),
  last_residency_id bigint not null default 0,
  cancelled_ids uuid[] not null default '{}',
  hidden_ids uuid[] not null default '{}'
);
create index on departures (unit_id);

alter table stays rename to residencies;
alter table residencies rename date_given to date_source;
alter table residencies
  alter date_source type text using case when date_source then 'given' else 'none' end,
  add check (date_source in ('given', 'default', 'none')),
  add closed_until timestamptz(3),
  add backdated boolean not null default false,
  add leaves_on date,
  add hands_over boolean,
  add undone_at timestamptz(3),
  add mistaken boolean not null default false,
  add departure_id uuid references departures;
create index on residencies (leaves_on) where left_at is null and leaves_on is not null;

alter table residents add person_id uuid, add name_key text, add listed_as text, add split_from uuid, add key_salt uuid;
alter table visitors add cancel_reason text check (cancel_reason in ('resident', 'staff', 'host_left', 'handover'));
alter table access_passes add shown_to uuid[], add voided_by uuid references departures;
create index on access_passes (voided_by) where voided_by is not null;
`;

const rowsPerUpdate = 5_000;

type StoredRecord = Identified & { id: string; own_name: string; has_left: boolean; condominium_id: string };

/** A past record's occurrences were shown only to a record with one of its contacts. */
const wouldSeeMore = (current: StoredRecord, past: StoredRecord) =>
  !current.has_left &&
  past.has_left &&
  current.condominium_id === past.condominium_id &&
  !shareContact(current, past);

/** Records with one document and first name are one person. Where that would show more, contacts must link them too. */
function peopleAmong(namesakes: StoredRecord[]) {
  const needsContact = namesakes.some(
    (one) => isPlaceholderDocument(one.document) || namesakes.some((other) => wouldSeeMore(one, other)),
  );
  if (!needsContact) return [namesakes];
  return namesakes.reduce<StoredRecord[][]>((people, record) => {
    const linked = people.filter((records) => records.some((other) => shareContact(record, other)));
    return [...people.filter((records) => !linked.includes(records)), [...linked.flat(), record]];
  }, []);
}

async function linkRecords(tx: Tx) {
  const { rows } = await sql<StoredRecord>`
    select residents.id, document, email, phone, coalesce(provided ->> 'name', name) as name, name as own_name,
      history_from is null as has_left, condominium_id
    from residents join units on units.id = unit_id`.execute(tx);
  const personIds = new Map<string, string>();
  for (const records of [...Map.groupBy(rows, personKey).values()].flatMap(peopleAmong)) {
    const personId = randomUUID();
    for (const { id } of records) personIds.set(id, personId);
  }
  for (let start = 0; start < rows.length; start += rowsPerUpdate) {
    const linked = rows
      .slice(start, start + rowsPerUpdate)
      .map(({ id, own_name }) => ({ id, person_id: personIds.get(id), name_key: searchKey(own_name) }));
    await sql`
      update residents set (person_id, name_key) = (linked.person_id, linked.name_key)
      from jsonb_populate_recordset(null::residents, ${jsonb(linked)}) as linked
      where residents.id = linked.id`.execute(tx);
  }
}

// A code that named no resident may have been shown to anyone who was on record in the unit when it was made.
const passes = `
update access_passes as pass set shown_to = case when resident_id is not null then array[resident_id] else array(
  select distinct residents.id
  from visitors join residencies using (unit_id) join residents on residents.id = residencies.resident_id
  where visitors.id = pass.visitor_id and residents.created_at <= pass.created_at
) end;
alter table access_passes drop resident_id, alter shown_to set not null;
`;

// Nobody left with a residency that was entered as already over, so it loses its unit until `constraints`. Every past one
// of 1.0.0 looks the same, and must count, so this goes by when 1.1.0 took over.
const neverOpen = `
update residencies set unit_id = null
  where left_at = added_at and not handover
    and added_at > (select timestamp::timestamptz from kysely_migration where name = 'm0011Stays');
`;

// Release 1.0.0 kept no time of departure. Its handovers show only in the visitors and vehicles that they hid.
const departures = `
insert into departures (unit_id, recorded_at, household_ended_at)
  select unit_id, left_at, case when bool_or(handover) then left_at end from (
    select unit_id, left_at, handover from residencies where unit_id is not null
    union all select unit_id, max(household_left_at), true from (
      select unit_id, household_left_at from visitors union all select unit_id, household_left_at from vehicles
    ) as hidden group by unit_id
  ) as known where left_at is not null
  group by unit_id, left_at order by left_at;
analyze departures;

update residencies set departure_id = departures.id from departures
  where departures.unit_id = residencies.unit_id and recorded_at = left_at;
update visitors set cancel_reason = case when household_left_at = cancelled_at then 'handover' else 'host_left' end
  from departures where departures.unit_id = visitors.unit_id and recorded_at = cancelled_at;
update departures set
  last_residency_id = (
    select coalesce(max(id), 0) from residencies
    where unit_id = departures.unit_id and (added_at < recorded_at or left_at = recorded_at)
  ),
  cancelled_ids = array(
    select id from visitors where unit_id = departures.unit_id and cancelled_at = recorded_at
    union all select id from vehicles where unit_id = departures.unit_id and removal_requested_at = recorded_at
  ),
  hidden_ids = array(
    select id from visitors where unit_id = departures.unit_id and household_left_at = recorded_at
    union all select id from vehicles where unit_id = departures.unit_id and household_left_at = recorded_at
  );
`;

// A household ended when its successor arrived, if that was in the 60 days before the move-out was recorded. Successors
// who were all added shortly before it, with old dates, were taken for housemates: that household has left too.
const householdEnds = `
create temporary table successors on commit drop as
  select departures.id, recorded_at, is_stale, next.added_at,
    case when is_stale or next.moved_in_on = day_added then next.added_at
      else next.moved_in_on::timestamp at time zone time_zone end as arrived_at,
    next.moved_in_on = (recorded_at at time zone time_zone)::date and next.moved_in_on <> day_added as was_only_due,
    ((recorded_at at time zone time_zone)::date - 60)::timestamp at time zone time_zone as recent_from
  from departures
  join units on units.id = departures.unit_id
  join condominiums on condominiums.id = condominium_id
  join residencies as leaver on leaver.departure_id = departures.id
  join residencies as next on next.unit_id = departures.unit_id and next.resident_id <> leaver.resident_id
    and (next.left_at is null or next.left_at > recorded_at)
    and (next.added_at <= recorded_at or leaver.added_at = leaver.left_at),
  lateral (select (next.added_at at time zone time_zone)::date as day_added) as added,
  lateral (
    select day_added > (leaver.added_at at time zone time_zone)::date
      and next.moved_in_on + 60 < least(day_added, (recorded_at at time zone time_zone)::date)
      and next.moved_in_on <> leaver.moved_in_on as is_stale
  ) as dated;

update departures set household_ended_at = first.arrived_at from (
  select id, max(arrived_at) filter (where arrived_at < first_at + interval '1 day') as arrived_at from (
    select id, arrived_at, min(arrived_at) over (partition by id) as first_at from successors
    where added_at <= recorded_at and arrived_at between recent_from and recorded_at and not was_only_due
  ) as recent group by id
) as first where first.id = departures.id and household_ended_at is not null;

update departures set household_ended_at = first.added_at from (
  select id, min(added_at) as added_at from successors
  group by id having bool_or(is_stale) and bool_and(is_stale and added_at >= recent_from)
) as first where first.id = departures.id and not exists (
  select from departures as known
  where known.unit_id = departures.unit_id and known.serial >= departures.serial and known.household_ended_at is not null
);
`;

// An undo in 1.1.0 added a residency with the same first day. The household went on, unless another came meanwhile.
const undoneMoves = `
create temporary table undos on commit drop as
  select resident_id, unit_id, gone.id as gone_id, back.id as back_id, gone.left_at as gone_at, back.added_at as back_at
  from residencies as gone join residencies as back using (resident_id, unit_id, moved_in_on)
  where back.id > gone.id and back.added_at <= gone.left_at + interval '30 days';

update residencies set mistaken = true from undos
  where residencies.resident_id = undos.resident_id and residencies.unit_id <> undos.unit_id
    and id between gone_id and back_id;
update departures set household_ended_at = null from undos
  where departures.unit_id = undos.unit_id and recorded_at between gone_at and back_at and not exists (
    select from residencies as other
    where other.unit_id = undos.unit_id and added_at between gone_at and back_at and not mistaken
      and other.id not in (select back_id from undos)
  );
`;

// No history starts earlier than it did. One that reaches over 60 days into another household's time is closed.
const histories = `
update residencies set closed_until = case
    when ended_at > history_from + interval '60 days' then ended_at
    when history_from > moved_in_on::timestamp at time zone time_zone or ended_at > history_from then history_from
    else ended_at
  end
  from residents join units on units.id = residents.unit_id join condominiums on condominiums.id = condominium_id,
  lateral (
    select max(household_ended_at) as ended_at from departures
    where departures.unit_id = residents.unit_id and not exists (
      select from residencies as past join departures as own on own.id = past.departure_id
      where past.resident_id = residents.id and own.unit_id = departures.unit_id and own.serial <= departures.serial
        and not exists (
          select from departures as earlier where earlier.unit_id = own.unit_id
            and earlier.household_ended_at is not null and earlier.serial >= own.serial and earlier.serial < departures.serial
        )
    )
  ) as other_household
  where residents.id = residencies.resident_id and left_at is null;
update residents set history_from = closed_until from residencies
  where resident_id = residents.id and left_at is null and closed_until > history_from;
`;

// A residency with no unit kept only its first day. With no departure, it counts for nothing else in the unit it gets.
const constraints = `
update residencies set unit_id = residents.unit_id from residents
  where residents.id = resident_id and residencies.unit_id is null;
alter table residencies drop handover, alter unit_id set not null;
alter table residents alter person_id set not null, alter name_key set not null;
create index on residents (person_id);
`;

export const m0019Households = [
  tables,
  linkRecords,
  passes + neverOpen + departures + householdEnds + undoneMoves + histories + constraints,
];
