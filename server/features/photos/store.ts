import { randomUUID } from 'node:crypto';
import { maxPhotoMegapixels, photoSide, type Wording } from '@concierge/rules';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../../database/tables.ts';
import { invalid } from '../../http/errors.ts';
import type { HeavyWork } from '../../http/heavyWork.ts';

/** Upright, scaled down and without metadata. */
export interface CleanPhoto {
  jpeg: Buffer;
}

const wrongKind: Wording = {
  pt: 'Use uma foto em JPEG, PNG ou WebP.',
  en: 'Use a JPEG, PNG or WebP photo.',
};
const tooManyPixels: Wording = {
  pt: `Use uma foto de até ${maxPhotoMegapixels} megapixels.`,
  en: `Use a photo of at most ${maxPhotoMegapixels} megapixels.`,
};
const damaged: Wording = {
  pt: 'Esta foto está danificada. Escolha outra.',
  en: 'This photo is damaged. Choose another.',
};

/** The first bytes of JPEG, PNG and WebP. sharp reads much else, SVG included, which must never reach it. */
const signatures = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

async function cleanPhoto(file: Buffer, field: string): Promise<CleanPhoto> {
  if (!signatures.test(file.toString('latin1', 0, 12))) throw invalid({ [field]: wrongKind });
  // Loaded on first use, which keeps start-up short.
  const { default: sharp } = await import('sharp');
  const jpeg = await sharp(file, { limitInputPixels: maxPhotoMegapixels * 1e6, failOn: 'truncated' })
    .autoOrient()
    .resize(photoSide, photoSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(({ message }: Error) => {
      throw invalid({ [field]: message.includes('pixel limit') ? tooManyPixels : damaged });
    });
  return { jpeg };
}

/** Re-encodes uploads, or refuses them under the field's name. It is slow, so call it before opening a transaction. */
export async function cleanPhotos(
  heavyWork: HeavyWork,
  request: FastifyRequest,
  files: Buffer[],
  field: string,
): Promise<CleanPhoto[]> {
  const photos = [];
  for (const file of files) photos.push(await heavyWork.run(request, () => cleanPhoto(file, field)));
  return photos;
}

const pathPrefix = '/photos/';

/** Stores photos as a resident's, and gives their paths in order. The provider finds each under `/provider`. */
export async function storePhotos(tx: Db, residentId: string, photos: CleanPhoto[], now: Date) {
  const rows = photos.map(({ jpeg }) => ({
    id: randomUUID(),
    resident_id: residentId,
    jpeg,
    created_at: now,
  }));
  if (rows.length > 0) await tx.insertInto('photos').values(rows).execute();
  return rows.map(({ id }) => pathPrefix + id);
}

/** Frees the space of a photo that another has replaced. */
export async function dropPhoto(tx: Db, path: string): Promise<void> {
  await tx.deleteFrom('photos').where('id', '=', path.slice(pathPrefix.length)).execute();
}
