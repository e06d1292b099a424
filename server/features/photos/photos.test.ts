import { maxPhotoBytes } from '@concierge/rules';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { formOf, ok, picture } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const upload = (api, photo) => api.put('/me/photo', formOf({ photo }));
const pathAfter = async (api, photo) => (await ok(upload(api, photo))).residents[0].photo_url;
const jpeg = await picture().jpeg().toBuffer();
const padded = (size) => Buffer.concat([jpeg], size);

test('a photo is kept upright, scaled down and without its EXIF', async () => {
  const { api } = await server.addHome();
  const sideways = await picture(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '23/1 33/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(sideways).metadata()).exif).toBeDefined();
  const { body, headers } = await api.get(await pathAfter(api, sideways));
  expect(headers.get('content-type')).toBe('image/jpeg');
  const { width, height, exif, orientation } = await sharp(body).metadata();
  expect({ width, height, exif, orientation }).toEqual({ width: 1200, height: 1600 });
});

test.each(['png', 'webp'])('a %s is kept as a JPEG', async (format) => {
  const { api } = await server.addHome();
  const path = await pathAfter(api, await picture().toFormat(format).toBuffer());
  expect(await sharp(await ok(api.get(path))).metadata()).toMatchObject({ format: 'jpeg', width: 64 });
});

test('5 MB is taken, and a byte more is refused with the limit', async () => {
  const { api } = await server.addHome();
  expect((await upload(api, padded(maxPhotoBytes))).status).toBe(200);
  expect(await upload(api, padded(maxPhotoBytes + 1))).toMatchObject({
    status: 413,
    body: { message: 'A photo may be at most 5 MB.' },
  });
});

test.each([
  [
    'an SVG',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'JPEG, PNG or WebP',
  ],
  ['an empty file', Buffer.alloc(0), 'JPEG, PNG or WebP'],
  ['half a file', jpeg.subarray(0, jpeg.length / 2), 'damaged'],
  ['too many pixels', await picture(8000, 6300).jpeg({ quality: 1 }).toBuffer(), '50 megapixels'],
  ['two photos', [jpeg, jpeg], 'The maximum is 1'],
  ['text', 'photo.jpg', 'as a file'],
  ['nothing', [], 'as a file'],
])('%s is refused with the cause, and the old photo stays', async (_name, photo, cause) => {
  const { api } = await server.addHome();
  const path = await pathAfter(api, jpeg);
  const { status, body } = await upload(api, photo);
  expect([status, body.fields?.photo]).toEqual([422, expect.stringContaining(cause)]);
  expect((await api.get(path)).status).toBe(200);
});

test.each(['multipart/form-data', 'multipart/form-data; boundary=x'])(
  'a broken form, as %s, is a 400',
  async (type) => {
    const { api } = await server.addHome();
    expect((await api.call('PUT', '/me/photo', '--x', { 'content-type': type })).status).toBe(400);
  },
);

test('only its sender and the provider can fetch a photo', async () => {
  const { api, condominium } = await server.addHome();
  const neighbour = await server.addResident(await server.addUnit(condominium));
  const path = await pathAfter(api, jpeg);
  expect((await server.anyone.get(path)).status).toBe(401);
  expect((await neighbour.api.get(path)).status).toBe(404);
  expect(await ok(server.provider.get(path))).toEqual(await ok(api.get(path)));
});

test('a new profile photo takes the place of the old one', async () => {
  const { api } = await server.addHome();
  const [first, second] = [await pathAfter(api, jpeg), await pathAfter(api, jpeg)];
  expect([(await api.get(first)).status, (await api.get(second)).status]).toEqual([404, 200]);
});
