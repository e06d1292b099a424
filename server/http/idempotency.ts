import { hash, randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { CurrentResident } from '../context.ts';

/** A UUID that is always the same for the same text. */
export const idFromText = (text: string) =>
  hash('sha256', text).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

const digest = (value: unknown) => (Buffer.isBuffer(value) ? hash('sha256', value) : value);

/** A UUID that follows from a key that a resident chose, so that no other resident's key can give it. */
export function idFromKey(resident: CurrentResident, path: string, key: string, content: object = {}) {
  const fields = Object.entries(content).flat(2).map(digest);
  return idFromText(JSON.stringify([resident.key_salt ?? resident.id, resident.unit_id, path, key, fields]));
}

/**
 * The id for the record that a resident's request creates. The same `Idempotency-Key` or `Draft-Id`, path and content
 * give the same id, so a retry finds the first record. Other content gives another id.
 */
export function newRecordId(request: FastifyRequest, content: object): string {
  const { headers, resident, url } = request;
  const key = headers['draft-id'] || headers['idempotency-key'];
  return key ? idFromKey(resident, url, key.toString(), content) : randomUUID();
}
