import { maxPhotoMegapixels, photoSide, type Wording } from '@concierge/rules';
import type { FastifyRequest } from 'fastify';
import type { Metadata } from 'sharp';
import type { Context } from '../../context.ts';
import { invalid } from '../../http/errors.ts';
import { checkAllowance } from './allowance.ts';
import type { CleanPhoto } from './store.ts';

/**
 * How large a picture may be once unpacked, in bytes. Plain JPEGs and PNGs are shrunk a few rows at a time. Progressive
 * and interlaced ones, and WebPs, are held in memory whole.
 */
const decodeBudget = { byRows: 200e6, whole: 50e6 };

/** Above a phone's panorama. Rows are held in memory, so a thin strip can cost more than a square of its area. */
const maxSide = 20_000;

const wrongKind: Wording = {
  pt: 'Use uma foto em JPEG, PNG ou WebP.',
  en: 'Use a JPEG, PNG or WebP photo.',
};
const tooManyPixels: Wording = {
  pt: `Use uma foto de até ${maxPhotoMegapixels} megapixels.`,
  en: `Use a photo of at most ${maxPhotoMegapixels} megapixels.`,
};
const tooLong: Wording = {
  pt: `Use uma foto de até ${maxSide.toLocaleString('pt-BR')} pixels de lado.`,
  en: `Use a photo of at most ${maxSide.toLocaleString('en')} pixels a side.`,
};
const overBudget = (megapixels: number): Wording => ({
  pt: `Neste formato, o limite é de ${megapixels} megapixels. Reduza a foto, ou salve-a como JPEG comum.`,
  en: `In this format the limit is ${megapixels} megapixels. Make the photo smaller, or save it as a plain JPEG.`,
});
const damaged: Wording = {
  pt: 'Esta foto está danificada. Escolha outra.',
  en: 'This photo is damaged. Choose another.',
};

/** The first bytes of JPEG, PNG and WebP. sharp reads much else, SVG included, which must never reach it. */
const signatures = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

function sizeProblem({ width, height, channels, depth, format, isProgressive }: Metadata) {
  if (width * height > maxPhotoMegapixels * 1e6) return tooManyPixels;
  if (Math.max(width, height) > maxSide) return tooLong;
  const budget = isProgressive || format === 'webp' ? decodeBudget.whole : decodeBudget.byRows;
  const mostPixels = budget / (channels * (depth === 'uchar' ? 1 : 2));
  return width * height > mostPixels ? overBudget(Math.floor(mostPixels / 1e6)) : undefined;
}

/** Judges a file by its header alone, and returns the function that decodes it. */
async function inspect(file: Buffer, field: string) {
  const refuse = (problem: Wording): never => {
    throw invalid({ [field]: problem });
  };
  if (!signatures.test(file.toString('latin1', 0, 12))) refuse(wrongKind);
  // Loaded on first use, which keeps start-up short.
  const { default: sharp } = await import('sharp');
  // No picture is read twice, so the cache would only hold memory.
  sharp.cache(false);
  const image = sharp(file, { limitInputPixels: false, failOn: 'truncated' });
  const problem = await image.metadata().then(sizeProblem, () => damaged);
  if (problem) refuse(problem);
  return () =>
    image
      .autoOrient()
      .resize(photoSide, photoSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer()
      .catch(() => refuse(damaged));
}

/**
 * Re-encodes a resident's uploads in heavy turns, or refuses them under the field's name. It is slow, so call it
 * before opening a transaction.
 */
export async function cleanPhotos(
  { db, clock }: Context,
  request: FastifyRequest,
  files: Buffer[],
  field: string,
): Promise<CleanPhoto[]> {
  if (files.length === 0) return [];
  await checkAllowance(db, request.resident.id, files.length, clock.now());
  const photos = [];
  for (const decode of await Promise.all(files.map((file) => inspect(file, field))))
    photos.push({ jpeg: await request.place.heavy(decode) });
  return photos;
}
