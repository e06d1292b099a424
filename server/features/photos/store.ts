import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db, Tx } from '../../database/tables.ts';
import { notFound } from '../../http/errors.ts';
import { spendAllowance } from './allowance.ts';

/** Upright, scaled down and without metadata. */
export interface CleanPhoto {
  jpeg: Buffer;
}

const pathPrefix = '/photos/';

/** Stores photos as a resident's, and gives their paths in order. The provider finds each under `/provider`. */
export async function storePhotos(tx: Tx, residentId: string, photos: CleanPhoto[], now: Date) {
  if (photos.length === 0) return [];
  await spendAllowance(tx, residentId, photos.length, now);
  const rows = photos.map(({ jpeg }) => ({
    id: randomUUID(),
    resident_id: residentId,
    jpeg,
    created_at: now,
  }));
  await tx.insertInto('photos').values(rows).execute();
  return rows.map(({ id }) => pathPrefix + id);
}

export const photoById = (db: Db, id: string) => db.selectFrom('photos').where('id', '=', id);

/** In base64, this fits one read from the database's socket. */
const pieceBytes = 45_000;

/** Reads in pieces. Putting a whole photo together, pg leaves ten times its size in buffers that are slow to be freed. */
export async function readPhoto(photo: ReturnType<typeof photoById>): Promise<Buffer> {
  const { size } = await photo
    .select(sql<number>`octet_length(jpeg)`.as('size'))
    .executeTakeFirstOrThrow(notFound);
  const jpeg = Buffer.alloc(size);
  for (let start = 0; start < size; start += pieceBytes) {
    const { piece } = await photo
      .select(sql<string>`encode(substr(jpeg, ${start + 1}, ${pieceBytes}), 'base64')`.as('piece'))
      .executeTakeFirstOrThrow(notFound);
    jpeg.write(piece, start, 'base64');
  }
  return jpeg;
}

/** Frees the space of a photo that another has replaced. */
export async function dropPhoto(tx: Tx, path: string): Promise<void> {
  await tx.deleteFrom('photos').where('id', '=', path.slice(pathPrefix.length)).execute();
}
