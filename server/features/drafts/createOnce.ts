import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { CurrentResident } from '../../context.ts';
import type { Db, Tx } from '../../database/tables.ts';
import { ApiError } from '../../http/errors.ts';
import { idFromKey, newRecordId } from '../../http/idempotency.ts';
import { lockResident } from '../buildings/locks.ts';

/** The tables that forms add to, each named like its path, and the columns that tell which request made a row. */
const madeBy = {
  visitors: sql`array[id, request_id]`,
  // A vehicle that its owner brings from another unit keeps its id.
  vehicles: sql`array[id, request_id, moved_by_request]`,
  reservations: sql`array[id, request_id]`,
  occurrences: sql`array[id, request_id]`,
};
type FormTable = keyof typeof madeBy;
export const formTables = Object.keys(madeBy) as FormTable[];

/** The record that this resident's draft made, whatever has become of it since. */
export async function recordOfDraft(db: Db, resident: CurrentResident, table: FormTable, draftId: string) {
  const { rows } = await sql<{ id: string; made_by: string[] }>`
    select id, to_jsonb(${madeBy[table]}) as made_by from ${sql.table(table)}
    where unit_id = ${resident.unit_id} and ${idFromKey(resident, `/${table}`, draftId)}::uuid = any(${madeBy[table]})
  `.execute(db);
  return rows[0];
}

const alreadySaved = (recordId: string) =>
  new ApiError(
    409,
    'already_saved',
    {
      pt: 'Sua primeira tentativa foi salva, sem as alterações que você fez depois.',
      en: 'Your first try went through, without the changes that you made since.',
    },
    { recordId },
  );

/**
 * Runs `create` with the id for a form's new record. Given an id that it has stored, `create` must return that record.
 * A `Draft-Id` alone decides the id, so it makes one record at most. Sent again with other content, it is refused.
 */
export function createOnce<Made extends { id: string }>(
  db: Db,
  request: FastifyRequest & { body: object },
  table: FormTable,
  create: (tx: Tx, id: string) => Promise<Made>,
): Promise<Made> {
  const { resident, body } = request;
  const draftId = request.headers['draft-id']?.toString();
  return db.transaction().execute(async (tx) => {
    const requestId = newRecordId(request, body);
    if (!draftId) return create(tx, requestId);
    await lockResident(tx, resident);
    const first = await recordOfDraft(tx, resident, table, draftId);
    if (first && !first.made_by.includes(requestId)) throw alreadySaved(first.id);
    if (first) return create(tx, first.id);
    const made = await create(tx, idFromKey(resident, `/${table}`, draftId));
    await sql`update ${sql.table(table)} set request_id = ${requestId} where id = ${made.id}`.execute(tx);
    return made;
  });
}

/** Keeps the row that an earlier request with the same key and content made. */
export const madeBySameRequest = (request: FastifyRequest & { body: object }, table: FormTable) =>
  sql<boolean>`${newRecordId(request, request.body)}::uuid = any(${madeBy[table]})`;
