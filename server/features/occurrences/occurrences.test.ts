import { maxPhotoBytes } from '@concierge/rules';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { followTopic } from '../../testing/changes.ts';
import { allItems, ok } from '../../testing/index.ts';
import { formOf, picture } from '../../testing/photos.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const draft = { type: 'complaint', subject: 'Vazamento', body: 'Há água na vaga 42 desde ontem.' };
const [wide, tall] = [await picture(80, 40).jpeg().toBuffer(), await picture(30, 60).png().toBuffer()];

const send = (api, fields, headers?) => api.post('/occurrences', formOf({ ...draft, ...fields }), headers);

async function storedFor(resident) {
  const photos = await server.db
    .selectFrom('photos')
    .select('id')
    .where('resident_id', '=', resident.id)
    .execute();
  return { occurrences: (await allItems(resident.api, '/occurrences')).length, photos: photos.length };
}

test('an occurrence opens with its photos in order, which staff can see', async () => {
  const { api } = await server.addHome();
  expect((await send(api, { photos: [wide, tall] })).status).toBe(201);
  const [listed] = await allItems(api, '/occurrences');
  expect(listed).toMatchObject({ ...draft, status: 'open', reply: null });
  const widthOf = async (caller, path) => (await sharp(await ok(caller.get(path))).metadata()).width;
  expect([await widthOf(api, listed.photos[0]), await widthOf(server.provider, listed.photos[1])]).toEqual([
    80, 30,
  ]);
});

test('without photos it may be plain JSON, and the resident cannot choose its status', async () => {
  const { api } = await server.addHome();
  const opened = await ok(api.post('/occurrences', { ...draft, status: 'closed', reply: 'Feito' }));
  expect(opened).toMatchObject({ status: 'open', reply: null, photos: [] });
  for (const method of ['PATCH', 'DELETE'])
    expect((await api.call(method, `/occurrences/${opened.id}`, { status: 'closed' })).status).toBe(404);
});

test('a subject has 3 to 80 characters and a body 10 to 2,000, a line break counting as one', async () => {
  const { api } = await server.addHome();
  for (const [field, least, most] of [
    ['subject', 3, 80],
    ['body', 10, 2000],
  ] as const) {
    for (const length of [least, most]) await ok(send(api, { [field]: 'ã'.repeat(length) }));
    for (const length of [least - 1, most + 1])
      expect((await send(api, { [field]: ` ${'ã'.repeat(length)} ` })).body.fields).toHaveProperty(field);
  }
  const lines = `${'a\n'.repeat(999)}ab`;
  expect((await ok(send(api, { body: lines }))).body).toBe(lines);
});

test('a fourth photo, one over 5 MB or a broken one refuses the whole occurrence', async () => {
  const { resident, api } = await server.addHome();
  const padded = (size) => Buffer.concat([wide], size);
  expect((await send(api, { photos: [wide, wide, wide, wide] })).body.fields).toHaveProperty('photos');
  expect((await send(api, { photos: [wide, padded(maxPhotoBytes + 1)] })).status).toBe(413);
  expect((await send(api, { photos: [wide, Buffer.from('not a picture')] })).body.fields).toHaveProperty(
    'photos',
  );
  expect((await api.post('/occurrences', { ...draft, photos: ['/photos/1'] })).status).toBe(422);
  expect(await storedFor(resident)).toEqual({ occurrences: 0, photos: 0 });
  await ok(send(api, { photos: [wide, tall, padded(maxPhotoBytes)] }));
});

test('a write that fails after the photos leaves none behind', async () => {
  const { resident, api } = await server.addHome();
  await sql`alter table occurrences add constraint broken check (false) not valid`.execute(server.db);
  onTestFinished(
    async () => void (await sql`alter table occurrences drop constraint broken`.execute(server.db)),
  );
  expect((await send(api, { photos: [wide, tall] })).status).toBe(500);
  expect(await storedFor(resident)).toEqual({ occurrences: 0, photos: 0 });
});

test('a double tap makes one occurrence with one set of photos', async () => {
  const { resident, api } = await server.addHome();
  await Promise.all(
    [1, 2, 3].map(() => ok(send(api, { photos: [wide, tall] }, { 'idempotency-key': 'tap' }))),
  );
  expect(await storedFor(resident)).toEqual({ occurrences: 1, photos: 2 });
});

test('a draft sent again with other words or photos is kept beside the first', async () => {
  const { resident, api } = await server.addHome();
  const resend = (fields) => ok(send(api, fields, { 'idempotency-key': 'draft' }));
  const { id } = await resend({ photos: wide });
  await ok(server.provider.patch(`/occurrences/${id}`, { status: 'in_progress' }));
  expect(await resend({ photos: wide })).toMatchObject({ id, status: 'in_progress' });
  expect((await resend({ photos: tall })).id).not.toBe(id);
  expect((await resend({ subject: 'Outro assunto' })).subject).toBe('Outro assunto');
  expect(await storedFor(resident)).toEqual({ occurrences: 3, photos: 2 });
});

test('staff move it through each status in order, and every reply is kept once', async () => {
  const { condominium, api } = await server.addHome();
  const { id } = await ok(send(api, {}));
  const handle = (changes) => server.provider.patch(`/occurrences/${id}`, changes);
  const refusedOver = async (changes) => Object.keys((await handle(changes)).body.fields);

  expect(await refusedOver({ status: 'closed', reply: 'Perdida' })).toEqual(['status']);
  await ok(handle({ status: 'in_progress' }));
  expect(await refusedOver({ status: 'open' })).toEqual(['status']);
  expect(await refusedOver({ status: 'answered' })).toEqual(['reply']);
  await ok(handle({ reply: 'O encanador vem amanhã.' }));
  await Promise.all([1, 2].map(() => ok(handle({ status: 'answered', reply: 'Consertado.' }))));
  expect(
    await allItems(server.provider, `/occurrences?condominium_id=${condominium.id}&status=answered`),
  ).toMatchObject([{ id }]);
  await ok(handle({ status: 'closed' }));
  await ok(handle({ status: 'closed' }));
  expect(await refusedOver({ reply: 'Tarde demais' })).toEqual(['status']);

  expect(await ok(api.get(`/occurrences/${id}`))).toMatchObject({
    status: 'closed',
    reply: 'Consertado.',
    replies: [{ body: 'O encanador vem amanhã.' }, { body: 'Consertado.' }],
  });
});

test('an occurrence and its photos are hidden even from a housemate', async () => {
  const { unit, api } = await server.addHome();
  const { id, photos } = await ok(send(api, { photos: wide }));
  const housemate = await server.addResident(unit);
  expect(await allItems(housemate.api, '/occurrences')).toEqual([]);
  for (const path of [`/occurrences/${id}`, photos[0]])
    expect((await housemate.api.get(path)).status).toBe(404);
});

test('an open app hears when staff answer, and not when they repeat themselves', async () => {
  const home = await server.addHome();
  const told = await followTopic(server, home, 'occurrences');
  const { id } = await ok(send(home.api, {}));
  for (const changes of [{ reply: 'Já vamos ver.' }, { reply: 'Já vamos ver.' }, { status: 'in_progress' }])
    await ok(server.provider.patch(`/occurrences/${id}`, changes));
  await told(3);
});
