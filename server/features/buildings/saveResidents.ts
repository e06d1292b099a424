import { isDeepStrictEqual } from 'node:util';
import { searchKey } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tables, Tx } from '../../database/tables.ts';
import { tellUnits } from '../../realtime/events.ts';
import { findPersonIds } from '../households/personIds.ts';
import type { AskedResidency } from '../households/planMove.ts';
import { carryOutResidencies, prepareResidencies } from '../households/residencies.ts';
import { updateSignIns } from '../signIn/updateSignIns.ts';
import { lockHouseholds } from './locks.ts';
import type { EditableDetails } from './tables.ts';

export const editableDetails = ['name', 'email', 'phone'] as const;

export interface GivenResident extends AskedResidency, EditableDetails {
  document: string;
  /** The details that replace the resident's own edit, even where they repeat what the provider sent before. */
  overrides?: (keyof EditableDetails)[];
  /** The record was someone else's until now, so their sign-ins lose it. */
  reassigned?: boolean;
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
    return isDeepStrictEqual(before, after) && !given.reassigned ? [] : { given, before, after };
  });
  const identities = edits.map(({ before, after }) => ({
    before: before && asProvided(before),
    after: asProvided(after),
  }));
  const personIds = await findPersonIds(tx, identities);
  const personOf = (id: string) => personIds.get(id) ?? storedById.get(id)!.person_id;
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
  const historyStarts = new Map([...plan.historyStarts].filter(([id]) => storedById.has(id)));
  const effects = await carryOutResidencies(tx, { ...plan, historyStarts }, now);

  const outcomes = plan.outcomes.map((outcome) => ({
    ...outcome,
    changed: outcome.changed || personIds.has(outcome.id),
  }));
  const changedIds = outcomes.flatMap(({ id, changed }) => (changed ? id : []));
  const reassignedIds = new Set(residents.flatMap(({ id, reassigned }) => (reassigned ? id : [])));
  await updateSignIns(tx, changedIds, now, reassignedIds);
  const changedUnits = residents.flatMap(({ id, unit_id }, index) =>
    outcomes[index]?.changed ? [unit_id, storedById.get(id)?.unit_id ?? unit_id] : [],
  );
  await tellUnits(tx, ['housemates'], changedUnits);
  return { outcomes, ...effects };
}
