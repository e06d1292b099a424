import { randomUUID } from 'node:crypto';
import type { Tx } from '../../database/tables.ts';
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

/** Frees the space of a photo that another has replaced. */
export async function dropPhoto(tx: Tx, path: string): Promise<void> {
  await tx.deleteFrom('photos').where('id', '=', path.slice(pathPrefix.length)).execute();
}
