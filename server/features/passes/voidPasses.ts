import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tables, Tx } from '../../database/tables.ts';

type Reason = Tables['access_passes']['void_reason'];

/** Stops a visitor's codes for good, so undoing a departure brings none of them back. */
export async function voidPassesOf(tx: Tx, visitorId: string, reason: Reason): Promise<void> {
  await tx
    .updateTable('access_passes')
    .set({ void_reason: sql`coalesce(void_reason, ${reason})`, voided_by: null })
    .where('visitor_id', '=', visitorId)
    .execute();
}

/** Stops every code that residents had been shown in a unit when they left it. */
export async function voidPassesShownTo(
  tx: Tx,
  departures: { id: string; unit_id: string; resident_ids: string[] }[],
  leftAt: Date,
) {
  await sql`
    update access_passes as pass set void_reason = 'cancelled', voided_by = departure.id
    from jsonb_to_recordset(${jsonb(departures)}) as departure (id uuid, unit_id uuid, resident_ids uuid[])
    join visitors using (unit_id)
    where pass.visitor_id = visitors.id and void_reason is null and shown_to && resident_ids
      and pass.created_at <= ${leftAt}`.execute(tx);
}

/** Undoes `voidPassesShownTo`. */
export async function restorePasses(tx: Tx, departureIds: string[]) {
  await tx
    .updateTable('access_passes')
    .set({ void_reason: null, voided_by: null })
    .where('voided_by', 'in', departureIds)
    .execute();
}
