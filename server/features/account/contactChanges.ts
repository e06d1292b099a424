import { contactKind, contactKinds, dayMs } from '@concierge/rules';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Tx } from '../../database/tables.ts';
import { holdsContact, type PersonRecord, personRecords } from '../signIn/reach.ts';
import { changeOwnRecords } from './ownRecords.ts';

const undoableSince = (now: Date) => new Date(now.getTime() - 30 * dayMs).toISOString();

/** Remembers what these records hold, before a resident's new e-mail or phone replaces it. */
export async function noteContactChange(tx: Tx, records: PersonRecord[], new_value: string, now: Date) {
  const kind = contactKind(new_value);
  const changes = records.map((record) => ({
    resident_id: record.id,
    kind,
    old_value: record[kind],
    new_value,
    old_holders: sql<string>`(select coalesce(jsonb_agg(id), '[]') from residents where ${holdsContact(record[kind] ?? '')})`,
    changed_at: now,
  }));
  await tx.insertInto('contact_changes').values(changes).execute();
}

/**
 * Undoes the resident's own changes of the last 30 days, newest first, and stops at a value that the provider set. If the
 * old value has since gone to someone else, it would let them in, so the contact is left blank instead.
 */
export async function undoContactChanges(tx: Tx, record: PersonRecord, now: Date): Promise<void> {
  const changes = await tx
    .deleteFrom('contact_changes')
    .where('resident_id', '=', record.id)
    .where('changed_at', '>=', undoableSince(now))
    .returningAll()
    .execute();
  const newestFirst = changes.toSorted((one, other) => other.serial - one.serial);
  for (const kind of contactKinds) {
    let restored = { old_value: record[kind], old_holders: [] as string[] };
    for (const change of newestFirst.filter((change) => change.kind === kind)) {
      if (change.new_value !== restored.old_value) break;
      restored = change;
    }
    const { old_value, old_holders } = restored;
    if (old_value === record[kind]) continue;
    const holders = await personRecords(tx)
      .where(holdsContact(old_value ?? ''))
      .execute();
    const givenAway = holders.some(
      (holder) => holder.person_id !== record.person_id && !old_holders.includes(holder.id),
    );
    await changeOwnRecords(tx, [record], { [kind]: givenAway ? null : old_value });
  }
}

export async function forgetOldContactChanges({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('contact_changes').where('changed_at', '<', undoableSince(clock.now())).execute();
}
