import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tables, Tx } from '../../database/tables.ts';

type Reason = Tables['access_passes']['void_reason'];

export async function voidPassesOf(tx: Tx, visitorId: string, void_reason: Reason): Promise<void> {
  await tx
    .updateTable('access_passes')
    .set({ void_reason })
    .where('visitor_id', '=', visitorId)
    .where('void_reason', 'is', null)
    .execute();
}

/**
 * Stops every code that residents were shown in the units that they leave. A pass that names no resident may have been
 * shown to anyone who was on record when it was made.
 */
export async function voidPassesShownTo(tx: Tx, leavers: { resident_id: string; unit_id: string }[]) {
  await sql`
    update access_passes as pass set void_reason = 'cancelled'
    from jsonb_to_recordset(${jsonb(leavers)}) as leaver (resident_id uuid, unit_id uuid)
    join residents on residents.id = leaver.resident_id
    join visitors on visitors.unit_id = leaver.unit_id
    where pass.visitor_id = visitors.id and void_reason is null
      and (pass.resident_id = residents.id or (pass.resident_id is null and pass.created_at >= residents.created_at))
  `.execute(tx);
}
