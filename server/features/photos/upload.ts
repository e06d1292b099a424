import { maxPhotoBytes, maxPhotoMegabytes, maxPhotoMegapixels, problem } from '@concierge/rules';
import multipart from '@fastify/multipart';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../../context.ts';
import { invalid, tooLarge } from '../../http/errors.ts';

/** The most fields that a form may hold. A longer list in a JSON body is refused before its items are checked. */
const maxFields = 20;

export const photoField = z
  .custom<Buffer>(Buffer.isBuffer, problem({ pt: 'Anexe uma foto.', en: 'Attach a photo as a file.' }))
  .meta({ type: 'string', format: 'binary' })
  .describe(`JPEG, PNG or WebP, of at most ${maxPhotoMegabytes} MB and ${maxPhotoMegapixels} megapixels`);

/** A form field that is repeated once for each photo, or left out. */
export const photosField = z
  .preprocess((given) => [given].flat().slice(0, maxFields), z.array(photoField))
  .meta({ type: 'array', items: { type: 'string', format: 'binary' } })
  .default([]);

/**
 * Lets these routes take `multipart/form-data` with up to `most` files, which their body schemas read with `photoField`
 * or `photosField`. Give each such route `consumes: ['multipart/form-data']`.
 */
export async function acceptPhotos(routes: Routes, field: string, most: number): Promise<void> {
  await routes.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { files: most, fileSize: maxPhotoBytes, fields: maxFields, fieldSize: 64 * 1024 },
  });
  routes.setErrorHandler<FastifyError>((error) => {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE')
      throw tooLarge({
        pt: `Cada foto pode ter no máximo ${maxPhotoMegabytes} MB.`,
        en: `A photo may be at most ${maxPhotoMegabytes} MB.`,
      });
    if (error.code === 'FST_FILES_LIMIT')
      throw invalid({
        [field]: { pt: `Fotos demais. O máximo é ${most}.`, en: `Too many photos. The maximum is ${most}.` },
      });
    // The parser's complaints about a broken form carry no status.
    if (/multipart|boundary/i.test(error.message)) error.statusCode ??= 400;
    throw error;
  });
}
