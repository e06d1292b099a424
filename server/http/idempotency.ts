import { hash, randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Tx } from '../database/tables.ts';
import { ApiError } from './errors.ts';

declare module '../database/tables.ts' {
  interface Tables {
    /** The record that each `Draft-Id` made. */
    saved_drafts: { id: string; record_id: string };
  }
}

/** A UUID that is always the same for the same text. */
export const idFromText = (text: string) =>
  hash('sha256', text).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

const digest = (value: unknown) => (Buffer.isBuffer(value) ? hash('sha256', value) : value);

/**
 * The id for the record that a resident's request creates. The same `Idempotency-Key` or `Draft-Id`, path and content
 * give the same id, so a retry finds the first record. Other content gives another id.
 */
export function newRecordId(request: FastifyRequest, content: object): string {
  const { headers, resident, url } = request;
  const key = headers['draft-id'] || headers['idempotency-key'];
  if (!key) return randomUUID();
  const fields = Object.entries(content).flat(2).map(digest);
  return idFromText(JSON.stringify([resident.id, resident.unit_id, url, key, fields]));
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
 * `newRecordId` for what a form creates. A `Draft-Id` makes one record at most: sent again with other content, it is
 * refused with the first record's id. Call it first in the record's transaction, so that a refusal frees the draft.
 */
export async function claimRecordId(tx: Tx, request: FastifyRequest, content: object): Promise<string> {
  const recordId = newRecordId(request, content);
  if (!request.headers['draft-id']) return recordId;
  const first = await tx
    .insertInto('saved_drafts')
    .values({ id: newRecordId(request, {}), record_id: recordId })
    // On a conflict, the update changes nothing, but it waits for an earlier try to commit and returns that try's row.
    .onConflict((conflict) => conflict.column('id').doUpdateSet((row) => ({ id: row.ref('excluded.id') })))
    .returning('record_id')
    .executeTakeFirstOrThrow();
  if (first.record_id !== recordId) throw alreadySaved(first.record_id);
  return recordId;
}
