import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Db } from '../../database/tables.ts';
import { type AskedStay, recordStays, type SavedStay } from '../households/stays.ts';
import { updateSignIns } from '../signIn/updateSignIns.ts';
import { lockHouseholds } from './locks.ts';
import type { EditableDetails } from './tables.ts';

export const editableDetails = ['name', 'email', 'phone'] as const;

export interface GivenResident extends AskedStay, EditableDetails {
  /** The details that replace the resident's own edit, even where they repeat what the provider sent before. */
  overrides?: (keyof EditableDetails)[];
}

/**
 * Stores the provider's view of residents of one condominium, under `lockRoster`. Gives what holds for each, in the
 * order given; `changed` is also true for one who is new.
 */
export async function saveResidents(
  tx: Db,
  residents: GivenResident[],
  timeZone: string,
  now: Date,
): Promise<SavedStay[]> {
  const stored = await lockHouseholds(tx, residents)
    .select(['id', 'unit_id', 'document', 'name', 'email', 'phone', 'provided'])
    .execute();
  const storedById = new Map(stored.map((resident) => [resident.id, resident]));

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
  const edits = records.filter(({ edited }) => edited).map(({ after }) => after);
  await sql`
    insert into residents (id, unit_id, document, name, email, phone, provided, created_at)
    select id, unit_id, document, name, email, phone, provided, ${now}
    from jsonb_populate_recordset(null::residents, ${jsonb(edits)})
    on conflict (id) do update set (unit_id, document, name, email, phone, provided) =
      (excluded.unit_id, excluded.document, excluded.name, excluded.email, excluded.phone, excluded.provided)
  `.execute(tx);

  const stays = await recordStays(tx, residents, timeZone, now);
  const changes = records.filter(({ edited }, index) => edited || stays[index]?.changed);
  await updateSignIns(tx, changes, now);

  const changedIds = new Set(changes.map(({ after }) => after.id));
  return stays.map((stay) => ({ ...stay, changed: changedIds.has(stay.id) }));
}
