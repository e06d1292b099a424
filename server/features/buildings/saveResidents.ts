import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import type { AskedStay, StayOutcome } from '../households/planStays.ts';
import { carryOutStays, prepareStays } from '../households/stays.ts';
import { updateSignIns } from '../signIn/updateSignIns.ts';
import { lockHouseholds } from './locks.ts';
import type { EditableDetails } from './tables.ts';

export const editableDetails = ['name', 'email', 'phone'] as const;

export interface GivenResident extends AskedStay, EditableDetails {
  /** The details that replace the resident's own edit, even where they repeat what the provider sent before. */
  overrides?: (keyof EditableDetails)[];
}

/**
 * Stores the provider's view of residents of one condominium, under `lockRoster`. Gives the outcome for each, in the
 * order given; `changed` is also true for one who is new.
 */
export async function saveResidents(
  tx: Tx,
  residents: GivenResident[],
  timeZone: string,
  now: Date,
): Promise<StayOutcome[]> {
  const stored = await lockHouseholds(tx, residents)
    .select(['id', 'unit_id', 'document', 'name', 'email', 'phone', 'provided'])
    .execute();
  const storedById = new Map(stored.map((resident) => [resident.id, resident]));
  const plan = await prepareStays(tx, residents, stored, timeZone, now);

  const records = residents.map(({ id, unit_id, document, name, email, phone, overrides }) => {
    const before = storedById.get(id);
    const provided: EditableDetails = { name, email, phone };
    // A value that the provider only repeats leaves the resident's own edit alone.
    const detail = <Name extends keyof EditableDetails>(key: Name): EditableDetails[Name] =>
      before?.provided[key] === provided[key] && !overrides?.includes(key) ? before[key] : provided[key];
    const details = { name: detail('name'), email: detail('email'), phone: detail('phone') };
    const after = { id, unit_id, document, ...details, provided };
    return { before, after, edited: !isDeepStrictEqual(before, after) };
  });
  // A new record takes its history start here, which spares a large import a second write of every row.
  const newIds = new Set(records.flatMap(({ before, after }) => (before ? [] : after.id)));
  const edits = records.flatMap(({ after, edited }) =>
    edited ? { ...after, history_from: plan.historyStarts.get(after.id) } : [],
  );
  await sql`
    insert into residents (id, unit_id, document, name, email, phone, provided, history_from, created_at)
    select id, unit_id, document, name, email, phone, provided, history_from, ${now}
    from jsonb_populate_recordset(null::residents, ${jsonb(edits)})
    on conflict (id) do update set (unit_id, document, name, email, phone, provided) =
      (excluded.unit_id, excluded.document, excluded.name, excluded.email, excluded.phone, excluded.provided)
  `.execute(tx);
  const historyStarts = new Map([...plan.historyStarts].filter(([id]) => !newIds.has(id)));
  await carryOutStays(tx, { ...plan, historyStarts }, now);

  const changes = records.filter(({ edited }, index) => edited || plan.outcomes[index]?.changed);
  await updateSignIns(tx, changes, now);

  const changedIds = new Set(changes.map(({ after }) => after.id));
  return plan.outcomes.map((outcome) => ({ ...outcome, changed: changedIds.has(outcome.id) }));
}
