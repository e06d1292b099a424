import { hash, randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';

/**
 * The id for the record that a resident's request creates. The same `Idempotency-Key` on the same path gives the same
 * id, so a repeat finds the first record instead of making a second.
 */
export function newRecordId(request: FastifyRequest): string {
  const key = request.headers['idempotency-key'];
  if (!key) return randomUUID();
  const digest = hash('sha256', `${request.resident.id} ${request.url} ${key.toString()}`);
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
