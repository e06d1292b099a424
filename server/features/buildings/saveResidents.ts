import { isDeepStrictEqual } from 'node:util';
import { type Day, dayOf, type residentSchema } from '@concierge/rules';
import { sql } from 'kysely';
import type { z } from 'zod';
import { jsonb } from '../../database/sqlParts.ts';
import type { Db } from '../../database/tables.ts';
import { recordDeparture } from '../households/departure.ts';
import { updateSignIns } from '../signIn/updateSignIns.ts';
import type { EditableDetails } from './tables.ts';

export type GivenResident = z.output<typeof residentSchema> & {
  id: string;
  /** For a new record of someone who is known under other ids. */
  earlier_move_ins?: Day[];
};

/**
 * Other systems keep one date for a person and send it wherever they live. So the date of an earlier stay never starts
 * this one sooner than `otherwise`, unless the provider insists.
 */
function moveInDay({ moved_in_on, backdate }: GivenResident, earlier: Day[], otherwise: Day): Day {
  if (!moved_in_on) return otherwise;
  return moved_in_on < otherwise && earlier.includes(moved_in_on) && !backdate ? otherwise : moved_in_on;
}

/** Stores the provider's view of residents of one condominium, under `lockRoster`. Returns how many were new or changed. */
export async function saveResidents(
  tx: Db,
  residents: GivenResident[],
  timeZone: string,
  now: Date,
): Promise<number> {
  const stored = await tx
    .selectFrom('residents')
    .selectAll()
    .where(sql<boolean>`id = any(${residents.map(({ id }) => id)}::uuid[])`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const storedById = new Map(stored.map((resident) => [resident.id, resident]));
  const today = dayOf(now, timeZone);

  const changes = residents.flatMap((given) => {
    const before = storedById.get(given.id);
    // A value that the provider only repeats leaves the resident's own edit alone.
    const provided: EditableDetails = { name: given.name, email: given.email, phone: given.phone };
    const detail = <Name extends keyof EditableDetails>(name: Name): EditableDetails[Name] =>
      before?.provided[name] === provided[name] ? before[name] : provided[name];
    const moved_out = given.moved_out ?? before?.moved_out ?? false;
    const arrives = !before || before.unit_id !== given.unit_id || (before.moved_out && !moved_out);
    const earlier_move_ins = before
      ? before.earlier_move_ins.concat(arrives ? before.moved_in_on : [])
      : (given.earlier_move_ins ?? []);
    const after = {
      ...(before ?? { alert_prefs: {}, created_at: now }),
      id: given.id,
      unit_id: given.unit_id,
      document: given.document,
      name: detail('name'),
      email: detail('email'),
      phone: detail('phone'),
      provided,
      moved_in_on: moveInDay(given, earlier_move_ins, arrives ? today : before.moved_in_on),
      earlier_move_ins,
      moved_out,
    };
    return isDeepStrictEqual(before, after) ? [] : { before, after, leaves: moved_out || arrives };
  });
  if (changes.length === 0) return 0;

  await sql`
    insert into residents
    select * from jsonb_populate_recordset(null::residents, ${jsonb(changes.map(({ after }) => after))})
    on conflict (id) do update
    set (unit_id, name, document, email, phone, provided, moved_in_on, earlier_move_ins, moved_out) = (
      excluded.unit_id, excluded.name, excluded.document, excluded.email, excluded.phone,
      excluded.provided, excluded.moved_in_on, excluded.earlier_move_ins, excluded.moved_out
    )`.execute(tx);

  for (const { before, leaves } of changes)
    if (before && !before.moved_out && leaves) await recordDeparture(tx, before.id, before.unit_id, now);

  await updateSignIns(tx, changes, now);
  return changes.length;
}
