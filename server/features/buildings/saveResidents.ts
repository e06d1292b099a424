import { isDeepStrictEqual } from 'node:util';
import { searchKey } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tables, Tx } from '../../database/tables.ts';
import { tellUnits } from '../../realtime/events.ts';
import { changeHolders, findPersonIds } from '../households/personIds.ts';
import type { AskedResidency } from '../households/planMove.ts';
import { carryOutResidencies, prepareResidencies } from '../households/residencies.ts';
import { isCorrection } from '../households/samePerson.ts';
import { updateSignIns } from '../signIn/updateSignIns.ts';
import { lockHouseholds } from './locks.ts';
import type { EditableDetails } from './tables.ts';

export const editableDetails = ['name', 'email', 'phone'] as const;

export interface GivenResident extends AskedResidency, EditableDetails {
  document: string;
  /** The details that replace the resident's own edit, even where they repeat what the provider sent before. */
  overrides?: (keyof EditableDetails)[];
  /** Stored only with a new record. */
  listed_as?: Tables['residents']['listed_as'];
}

type Details = EditableDetails & { id: string; unit_id: string; document: string; provided: EditableDetails };

function withDetails(
  { id, unit_id, document, name, email, phone, overrides }: GivenResident,
  before?: Details,
): Details {
  const provided: EditableDetails = { name, email, phone };
  // A value that the provider only repeats leaves the resident's own edit alone.
  const detail = <Name extends keyof EditableDetails>(key: Name): EditableDetails[Name] =>
    before?.provided[key] === provided[key] && !overrides?.includes(key) ? before[key] : provided[key];
  const details = { name: detail('name'), email: detail('email'), phone: detail('phone') };
  return { ...before, id, unit_id, document, ...details, provided };
}

const asProvided = <Record extends Details>(record: Record) => ({
  ...record,
  name: record.provided.name ?? record.name,
});

/** The provider may have the contacts that it gave, or those that the resident changed them to. */
const namesSomeoneElse = (given: GivenResident, before: Details) =>
  ![asProvided(before), { ...before, ...before.provided }].some((known) => isCorrection(known, given));

/**
 * Stores the provider's view of residents of one condominium, under `lockRoster`. Gives the outcome for each, in the
 * order given, and the departures that followed. `changed` is also true for a resident who is new.
 */
export async function saveResidents(tx: Tx, residents: GivenResident[], timeZone: string, now: Date) {
  const stored = await lockHouseholds(tx, residents)
    .select(['id', 'unit_id', 'person_id', 'document', 'name', 'email', 'phone', 'provided'])
    .execute();
  const storedById = new Map(stored.map((resident) => [resident.id, resident]));
  const edits = residents.flatMap((given) => {
    const before = storedById.get(given.id);
    const after = withDetails(given, before);
    if (isDeepStrictEqual(before, after)) return [];
    const isReassigned = before && namesSomeoneElse(given, before);
    // A contact that the former holder added would let them sign in as the next.
    return { given, before, after: isReassigned ? withDetails(given) : after, isReassigned };
  });
  const identities = edits.map(({ before, after }) => ({
    before: before && asProvided(before),
    after: asProvided(after),
  }));
  const personIds = await findPersonIds(tx, identities);
  const personOf = (id: string) => personIds.get(id) ?? storedById.get(id)!.person_id;
  const reassigned = edits.flatMap(({ given, before, isReassigned }) =>
    before && isReassigned ? { id: given.id, before: asProvided(before), after: given } : [],
  );
  const reassignedIds = new Set(reassigned.map(({ id }) => id));
  const asked = residents.map((given) => ({ ...given, person_id: personOf(given.id) }));
  const plan = await prepareResidencies(tx, asked, stored, timeZone, now);

  // A new record takes its history start here, which spares a large import a second write of every row.
  const rows = edits.map(({ given: { id, listed_as }, after }) => ({
    ...after,
    name_key: searchKey(after.name),
    person_id: personOf(id),
    history_from: plan.historyStarts.get(id),
    listed_as,
  }));
  const edited = ['unit_id', 'person_id', 'document', 'name_key', 'provided', ...editableDetails];
  const columns = sql.join(edited.map((column) => sql.ref(column)));
  await sql`
    insert into residents (id, ${columns}, history_from, listed_as, created_at)
    select id, ${columns}, history_from, listed_as, ${now}
    from jsonb_populate_recordset(null::residents, ${jsonb(rows)})
    on conflict (id) do update set (${columns}) = (${sql.join(edited.map((column) => sql.ref(`excluded.${column}`)))})`.execute(
    tx,
  );
  await changeHolders(tx, reassigned);
  const historyStarts = new Map([...plan.historyStarts].filter(([id]) => storedById.has(id)));
  const effects = await carryOutResidencies(tx, { ...plan, historyStarts }, now);

  const outcomes = plan.outcomes.map((outcome) => ({
    ...outcome,
    reassigned: reassignedIds.has(outcome.id) || undefined,
    changed: outcome.changed || personIds.has(outcome.id),
  }));
  const changedIds = outcomes.flatMap(({ id, changed }) => (changed ? id : []));
  await updateSignIns(tx, changedIds, now, reassignedIds);
  const changedUnits = residents.flatMap(({ id, unit_id }, index) =>
    outcomes[index]?.changed ? [unit_id, storedById.get(id)?.unit_id ?? unit_id] : [],
  );
  await tellUnits(tx, ['housemates'], changedUnits);
  return { outcomes, ...effects };
}
