import sharp from 'sharp';

/** A plain picture, for sharp's `jpeg()`, `png()` and so on, and then `toBuffer()`. */
export const picture = (width = 64, height = 48, background = '#3366cc') =>
  sharp({ create: { width, height, channels: 3, background } });

/** A multipart body. A buffer goes as a file, and a list repeats its field. */
export function formOf(fields) {
  const form = new FormData();
  for (const [name, values] of Object.entries(fields))
    for (const value of [values].flat())
      form.append(
        name,
        Buffer.isBuffer(value) ? new File([value], 'photo.jpg', { type: 'image/jpeg' }) : value,
      );
  return form;
}
