import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { dayMs, hourMs, maxPhotoBytes, photosPerDay } from '@concierge/rules';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Place } from '../../admission/place.ts';
import { formOf, ok, picture } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';
import { storePhotos } from './store.ts';

const server = await serverForFile();
const upload = (api, photo) => api.put('/me/photo', formOf({ photo }));
const pathAfter = async (api, photo) => (await ok(upload(api, photo))).residents[0].photo_url;
const jpeg = await picture().jpeg().toBuffer();
const padded = (size) => Buffer.concat([jpeg], size);

/** A small PNG whose header gives another size, so that only a check of the header can refuse it for its size. */
async function claiming(width, height, options, colours = 'srgb') {
  const png = await picture().toColourspace(colours).png(options).toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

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

test.each([1, 44_999, 45_000, 45_001, 700_000])(
  'a photo of %i bytes comes back as it was stored',
  async (size) => {
    const { api, resident } = await server.addHome();
    const stored = { jpeg: randomBytes(size) };
    const [path] = await server.db
      .transaction()
      .execute((tx) => storePhotos(tx, resident.id, [stored], server.clock.now()));
    for (const caller of [api, server.provider])
      expect(stored.jpeg.equals(await ok(caller.get(path)))).toBe(true);
  },
);

test.each(['png', 'webp'])('a %s is kept as a JPEG', async (format) => {
  const { api } = await server.addHome();
  const path = await pathAfter(api, await picture().toFormat(format).toBuffer());
  expect(await sharp(await ok(api.get(path))).metadata()).toMatchObject({ format: 'jpeg', width: 64 });
});

test('what is transparent is kept as white', async () => {
  const { api } = await server.addHome();
  const path = await pathAfter(api, await picture(8, 8, '#000').ensureAlpha(0).png().toBuffer());
  expect(
    (
      await sharp(await ok(api.get(path)))
        .raw()
        .toBuffer()
    ).every((level) => level === 255),
  ).toBe(true);
});

test("a phone's 12 megapixels are taken as a progressive JPEG too", async () => {
  const { api } = await server.addHome();
  expect((await upload(api, await picture(4032, 3024).jpeg({ progressive: true }).toBuffer())).status).toBe(
    200,
  );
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
  ['a thin strip', await picture(20_001, 1).png().toBuffer(), '20,000 pixels'],
  ['a large interlaced PNG', await claiming(7000, 7000, { progressive: true }), 'limit is 16 megapixels'],
  ['a large 16-bit PNG', await claiming(7000, 7000, {}, 'rgb16'), 'limit is 33 megapixels'],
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

const report = (api, photos, key?) => {
  const form = formOf({
    type: 'complaint',
    subject: 'A leak',
    body: 'Water in the garage.',
    photos: Array(photos).fill(jpeg),
  });
  return api.post('/occurrences', form, key && { 'idempotency-key': key });
};

async function homeWithPhotosLeft(left) {
  const home = await server.addHome();
  server.clock.advance(0);
  await ok(upload(home.api, jpeg));
  const allowance = server.db.updateTable('photo_allowances').where('resident_id', '=', home.resident.id);
  await allowance.set({ used: photosPerDay - left }).execute();
  return home;
}

test("past the day's photos, more are refused undecoded until the day is over, and words still go", async () => {
  const { api, unit } = await homeWithPhotosLeft(4);
  await ok(upload(api, jpeg));
  server.clock.advance(hourMs);
  const last = await ok(report(api, 3, 'last'));

  const decoding = vi.spyOn(Place.prototype, 'heavy');
  onTestFinished(() => decoding.mockRestore());
  for (const { status, headers, body } of [await report(api, 1), await upload(api, jpeg)])
    expect([status, headers.get('retry-after'), body.message]).toEqual([
      429,
      String(23 * 3600),
      'The limit is 40 photos a day. Send fewer photos, or try again in 23 h.',
    ]);
  expect(await ok(report(api, 3, 'last'))).toEqual(last);
  await ok(report(api, 0));
  expect(decoding).not.toHaveBeenCalled();

  await ok(report((await server.addResident(unit)).api, 1));
  server.clock.advance(dayMs - hourMs);
  for (let count = 0; count < 2; count++) await ok(report(api, 3));
});

test('requests that arrive together cannot pass the allowance, and the refused ones use none of it', async () => {
  const { api } = await homeWithPhotosLeft(4);
  const replies = await Promise.all([3, 3, 3, 3].map((photos) => report(api, photos)));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 429, 429, 429]);
  expect([(await report(api, 1)).status, (await report(api, 1)).status]).toEqual([201, 429]);
});
