// Saves a plan. A dry run does the same in a transaction that is rolled back, so the two cannot differ.
import { randomUUID } from 'node:crypto';
import type { Day } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { type GivenResident, saveResidents } from '../buildings/saveResidents.ts';
import { type GivenRemote, saveRemotes } from '../remotes/saveRemotes.ts';
import type { StoredResident } from './building.ts';
import type { Plan, UnitPlan } from './plan.ts';
import type { PlannedPerson } from './planPeople.ts';
import type { PersonRow } from './readRoster.ts';

export interface Target {
  condominiumId: string;
  timeZone: string;
  /** For a unit's first residents, where they have no move-in date. */
  movedInOn: Day | undefined;
  now: Date;
}

const tally = (listed: number, added: number, written: number) => ({
  added,
  changed: written - added,
  unchanged: listed - written,
});

async function addUnits(tx: Tx, { units }: Plan, { condominiumId, now }: Target) {
  const added = units.flatMap(({ id, label, isNew }) => (isNew ? { id, label } : []));
  await sql`
    insert into units (id, condominium_id, label, created_at)
    select id, ${condominiumId}, label, ${now} from jsonb_to_recordset(${jsonb(added)}) as (id uuid, label text)`.execute(
    tx,
  );
  return tally(units.length, added.length, added.length);
}

const listedAs = ({ facts }: PersonRow) => (facts.has('tenant') ? 'tenant' : 'resident');

const movingOut = (
  { id, unit_id, document, provided }: StoredResident,
  left_on: Day | null,
): GivenResident => ({
  ...provided,
  id,
  unit_id,
  document,
  moved_out: true,
  left_on,
  imported: true,
});

function recordsToSave(person: PlannedPerson, unit: UnitPlan, plan: Plan, target: Target): GivenResident[] {
  const { row, step, records, verdict, keepsDate } = person;
  const isPast = row.left_on !== null && row.left_on < plan.today;
  if (step === 'goes') return records.map((record) => movingOut(record, isPast ? row.left_on : null));
  // The date on an unclear row may be the day of buying the unit.
  const takesDate = verdict === 'resides' && !keepsDate;
  // A blank cell, or a column that this file lacks, keeps the stored value.
  return (step === 'comes' ? [undefined] : records).map((before) => ({
    id: before?.id ?? randomUUID(),
    unit_id: unit.id,
    name: row.name,
    document: row.document || (before?.document ?? ''),
    email: row.email ?? before?.provided.email ?? null,
    phone: row.phone ?? before?.provided.phone ?? null,
    moved_in_on: takesDate ? row.moved_in_on : null,
    default_moved_in_on: takesDate ? target.movedInOn : undefined,
    leaves_on: plan.hasLeavingDates ? row.left_on : undefined,
    listed_as: listedAs(row),
    imported: true,
  }));
}

/** Notes whom the next import must ask about, should its file leave them out. */
async function rememberListings(tx: Tx, plan: Plan) {
  const changes = plan.units.flatMap(({ people, missing }) => [
    ...people.flatMap(({ row, records }) =>
      records.flatMap(({ id, listed_as }) =>
        listed_as === listedAs(row) ? [] : { id, listed_as: listedAs(row) },
      ),
    ),
    ...(plan.missing === 'keep' ? missing.map(({ id }) => ({ id, listed_as: null })) : []),
  ]);
  if (changes.length === 0) return;
  await sql`
    update residents set listed_as = given.listed_as
    from jsonb_to_recordset(${jsonb(changes)}) as given (id uuid, listed_as text) where residents.id = given.id`.execute(
    tx,
  );
}

async function savePeople(tx: Tx, plan: Plan, target: Target) {
  const listed = new Map(
    plan.units.flatMap((unit) =>
      unit.people.map((person) => [person, recordsToSave(person, unit, plan, target)] as const),
    ),
  );
  const removed = plan.missing === 'remove' ? plan.units.flatMap(({ missing }) => missing) : [];
  const given = [...[...listed.values()].flat(), ...removed.map((record) => movingOut(record, null))];
  const { outcomes, departures } = await saveResidents(tx, given, target.timeZone, target.now);
  await rememberListings(tx, plan);

  const byId = new Map(outcomes.map((outcome) => [outcome.id, outcome]));
  const { comes = [], stays_out = [] } = Object.groupBy(listed.keys(), ({ step }) => step);
  return {
    counts: tally(
      given.length + stays_out.length,
      comes.length,
      outcomes.filter(({ changed }) => changed).length,
    ),
    departures,
    outcomeOf: (person: PlannedPerson) => byId.get(listed.get(person)?.[0]?.id ?? ''),
  };
}

const isAsStored = ({ row, record }: UnitPlan['remotes'][number], unit: UnitPlan) =>
  record?.unit_id === unit.id &&
  (['label', 'battery_type'] as const).every((field) => !row[field] || row[field] === record[field]);

async function saveListedRemotes(tx: Tx, plan: Plan, { condominiumId, now }: Target) {
  const given = plan.units.flatMap((unit): GivenRemote[] => [
    ...unit.remotes
      .filter((remote) => !isAsStored(remote, unit))
      .map(({ row, record }) => ({
        id: record?.id ?? randomUUID(),
        unit_id: unit.id,
        serial: record?.serial ?? row.serial,
        label: row.label ?? record?.label ?? null,
        battery_type: row.battery_type ?? record?.battery_type ?? null,
        retired: record?.retired ?? false,
      })),
    ...(plan.missing === 'remove' ? unit.missingRemotes.map((remote) => ({ ...remote, retired: true })) : []),
  ]);
  const listed = plan.units.flatMap(({ remotes }) => remotes);
  const [added, retired] = [listed.filter(({ record }) => !record), given.filter((remote) => remote.retired)];
  return tally(
    listed.length + retired.length,
    added.length,
    await saveRemotes(tx, given, condominiumId, now),
  );
}

/** Call it under the `lockRoster` that the plan was made under. */
export async function carryOut(tx: Tx, plan: Plan, target: Target) {
  const units = await addUnits(tx, plan, target);
  const { counts: residents, ...people } = await savePeople(tx, plan, target);
  const remotes = await saveListedRemotes(tx, plan, target);
  return { counts: { units, residents, remotes }, ...people };
}

export type Result = Awaited<ReturnType<typeof carryOut>>;
