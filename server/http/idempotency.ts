import { hash, randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';

/** A UUID that is always the same for the same text. */
export const idFromText = (text: string) =>
  hash('sha256', text).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

/**
 * The id for the record that a resident's request creates. The same `Idempotency-Key` on the same path gives the same
 * id, so a repeat finds the first record instead of making a second.
 */
export function newRecordId(request: FastifyRequest): string {
  const key = request.headers['idempotency-key'];
  return key ? idFromText(`${request.resident.id} ${request.url} ${key.toString()}`) : randomUUID();
}
