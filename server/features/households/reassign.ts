// A record that the provider gives to someone else. Its former holder gets a record of their own, and moves out of that.
import { randomUUID } from 'node:crypto';
import type { Named } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { lockHouseholds, lockPersonIds } from '../buildings/locks.ts';
import { cancelledByDepartures, lockUnitsWithHolders } from '../gate/restoreReads.ts';
import { editableDetails, type GivenResident } from '../buildings/saveResidents.ts';
import { hasAccess } from './access.ts';
import { providedName } from './records.ts';
import { isCorrection, mayBeCorrection, personKey } from './samePerson.ts';

/** What someone has as a member of a household. All else is personal. */
const householdTables = ['residencies', 'visitors', 'vehicles', 'reservations', 'alerts'];

/** Gives one record's rows to another. It follows the foreign keys, so that no table can be forgotten. */
async function moveRows(tx: Tx, from: string, to: string, withHousehold: boolean) {
  const { rows: references } = await sql<{ table: string; column: string }>`
    select conrelid::regclass::text as table, attname as column
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'residents'::regclass order by 1`.execute(tx);
  for (const { table, column } of references)
    if (withHousehold || !householdTables.includes(table))
      await sql`
        update ${sql.table(table)} set ${sql.ref(column)} = ${to} where ${sql.ref(column)} = ${from}`.execute(
        tx,
      );
  await sql`
    update contact_changes set old_holders = (old_holders - ${from}::text) || ${jsonb([to])}
    where old_holders @> ${jsonb([from])}`.execute(tx);
  if (withHousehold)
    await sql`
      update access_passes set shown_to = array_replace(shown_to, ${from}::uuid, ${to}::uuid)
      where ${from}::uuid = any(shown_to)`.execute(tx);
}

/** Gives the id of a copy of the record, which takes over its rows and has no access. */
async function splitOff(tx: Tx, id: string, isMove: boolean) {
  const copy = { id: randomUUID(), split_from: id, history_from: null };
  await sql`
    insert into residents select former.* from residents, jsonb_populate_record(residents, ${jsonb(copy)}) as former
    where residents.id = ${id}`.execute(tx);
  await moveRows(tx, id, copy.id, isMove);
  await tx
    .updateTable('residents')
    .set({ photo_url: null, push_token: null, alert_prefs: sql`default`, key_salt: randomUUID() })
    .set(isMove ? { history_from: null, listed_as: null } : {})
    .where('id', '=', id)
    .execute();
  return copy.id;
}

/** The copy that this person got, if the record is being given back to someone who had it. */
async function findOwnCopy(tx: Tx, given: GivenResident) {
  const { rows } = await sql<Named & { id: string; has_left: boolean }>`
    select id, document, ${providedName} as name,
      exists (select from residencies where resident_id = residents.id and departure_id is not null) as has_left
    from residents where document = ${given.document} and split_from = ${given.id} and not ${hasAccess}
    for update`.execute(tx);
  return rows.find((copy) => personKey(copy) === personKey(given));
}

/** Those who have had the record since this copy left it were no other household. */
async function markLaterHolders(tx: Tx, copyId: string, id: string) {
  await sql`
    update residencies set mistaken = true
    where resident_id in (select id from residents where split_from = ${id} and not ${hasAccess})
      and coalesce(left_at, 'infinity') > (select max(left_at) from residencies where resident_id = ${copyId})
  `.execute(tx);
}

/** Undoes `splitOff`. Without a move, the record still has its residencies, and the copy's only stood in for them. */
async function rejoin(tx: Tx, copyId: string, id: string, isMove: boolean) {
  if (!isMove) await tx.deleteFrom('residencies').where('resident_id', '=', copyId).execute();
  await moveRows(tx, copyId, id, true);
  const columns = sql`person_id, document, name, name_key, email, phone, provided, photo_url, alert_prefs, listed_as, key_salt`;
  await sql`
    with copy as (delete from residents where id = ${copyId} returning ${columns})
    update residents set (${columns}) = (select * from copy) where id = ${id}`.execute(tx);
}

/** Other systems keep one date for a record. Under these residencies, which were never open, its dates need `backdate`. */
async function keepFormerDates(tx: Tx, id: string, formerId: string) {
  await sql`
    insert into residencies (resident_id, unit_id, moved_in_on, date_source, imported, added_at, left_at)
    select ${id}, unit_id, moved_in_on, date_source, false, max(added_at), max(added_at)
    from residencies where resident_id = ${formerId}
    group by unit_id, moved_in_on, date_source order by max(id)`.execute(tx);
}

/**
 * If `given` names someone else than its record does, parts the two. Gives the records to save in its place, with any
 * leaver first. Call it under `lockRoster`.
 */
export async function partFromFormerHolder(
  tx: Tx,
  given: GivenResident,
): Promise<{ records: GivenResident[]; former_id?: string }> {
  const locked = await lockHouseholds(tx, [given])
    .select(['id', 'unit_id', 'document', 'email', 'phone', 'provided'])
    .select([providedName.as('name'), hasAccess.as('current')])
    .execute();
  const before = locked.find(({ id }) => id === given.id);
  // The provider may have the contacts that it gave, or those that the resident changed them to.
  const known = before ? [before, { ...before, ...before.provided }] : [];
  if (!before || known.some((holder) => isCorrection(holder, given))) return { records: [given] };

  const { unit_id, document, provided, current } = before;
  const ownCopy = await findOwnCopy(tx, given);
  await lockPersonIds(tx);
  const unitIds = [unit_id, given.unit_id];
  await lockUnitsWithHolders(tx, unitIds, await cancelledByDepartures(tx, unitIds));
  const isMove = ownCopy?.has_left === true || !known.some((holder) => mayBeCorrection(holder, given));
  const former_id = await splitOff(tx, given.id, isMove);
  if (ownCopy) {
    await markLaterHolders(tx, ownCopy.id, given.id);
    await rejoin(tx, ownCopy.id, given.id, isMove);
  } else await keepFormerDates(tx, given.id, former_id);

  const former: GivenResident = { ...provided, id: former_id, unit_id, document, moved_out: true };
  const next: GivenResident = { ...given, reassigned: true };
  if (!ownCopy) next.overrides = [...editableDetails];
  if (isMove) {
    [former.handover, next.handover] = [given.handover, undefined];
    next.moved_out ??= !current;
  }
  return { records: [former, next], former_id };
}
