import { hash, randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';

/** A UUID that is always the same for the same text. */
export const idFromText = (text: string) =>
  hash('sha256', text).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

const digest = (value: unknown) => (Buffer.isBuffer(value) ? hash('sha256', value) : value);

/**
 * The id for the record that a resident's request creates. The same `Idempotency-Key`, path and content give the same
 * id, so a retry finds the first record. Other content is another record: it must neither replace the first nor be
 * dropped in its favour.
 */
export function newRecordId(request: FastifyRequest, content: object): string {
  const { headers, resident, url } = request;
  const key = headers['idempotency-key'];
  if (!key) return randomUUID();
  const fields = Object.entries(content).flat(2).map(digest);
  return idFromText(JSON.stringify([resident.id, resident.unit_id, url, key, fields]));
}
