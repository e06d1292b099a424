import { expect, test } from 'vitest';
import { allItems, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const validity = { valid_from: '2026-03-10T00:00', valid_until: '2026-03-11T00:00' };

/** For each thing that a form creates: a body, and what the resident then adjusts. */
const forms = {
  '/occurrences': () => [
    { type: 'complaint', subject: 'Vazamento', body: 'Há água na vaga 42.' },
    { subject: 'Goteira' },
  ],
  '/vehicles': () => [
    { plate: 'ABC1234', make: 'Fiat', model: 'Uno', color: 'Azul', type: 'car' },
    { plate: 'ABC1235' },
  ],
  '/visitors': () => [{ name: 'João', document: '1234567', ...validity }, { name: 'Maria' }],
  '/reservations': (area) => [
    { area_id: area.id, starts_at: '2026-03-14T18:00' },
    { starts_at: '2026-03-15T18:00' },
  ],
};

const recordOf = async (api) => (await ok(api.get('/drafts/record?draft_id=draft'))).record_id;

async function setUp(path) {
  server.clock.set('2026-03-10T12:00-03:00');
  const { condominium, api } = await server.addHome();
  const [body, adjusted] = forms[path](await server.addCommonArea(condominium));
  const send = (changes, draftId = 'draft') =>
    api.post(path, { ...body, ...changes }, { 'draft-id': draftId });
  return { api, send, adjusted };
}

test.each(Object.keys(forms))(
  'a draft sent to %s makes one record, and an adjusted try finds it',
  async (path) => {
    const { api, send, adjusted } = await setUp(path);
    expect(await recordOf(api)).toBeNull();
    const first = await ok(send({}));
    expect([await recordOf(api), await recordOf((await server.addHome()).api)]).toEqual([first.id, null]);
    expect(await send(adjusted)).toMatchObject({
      status: 409,
      body: { code: 'already_saved', record_id: first.id },
    });
    expect(await ok(send({}))).toMatchObject({ id: first.id });
    expect(await allItems(api, path)).toHaveLength(1);
    await ok(send(adjusted, 'another draft'));
    expect(await allItems(api, path)).toHaveLength(2);
  },
);

test('of racing tries of one draft, one is saved and the other is told which', async () => {
  const { send, adjusted } = await setUp('/reservations');
  const [saved, refused] = (await Promise.all([send({}), send(adjusted)])).sort(
    (a, b) => a.status - b.status,
  );
  expect([saved.status, refused.status, refused.body.record_id]).toEqual([201, 409, saved.body.id]);
});

test("a refused try leaves the draft free, and another resident's draft of the same id is their own", async () => {
  const ana = await setUp('/vehicles');
  await ok(ana.send({}, 'earlier'));
  expect((await ana.send({})).body.code).toBe('duplicate_plate');
  await ok(ana.send(ana.adjusted));
  await ok((await setUp('/vehicles')).send({}));
});

test.each(['/vehicles', '/visitors', '/reservations'])(
  'a draft finds its record in %s after it was withdrawn',
  async (path) => {
    const { api, send } = await setUp(path);
    const { id } = await ok(send({}));
    await ok(api.delete(`${path}/${id}`));
    expect(await recordOf(api)).toBe(id);
  },
);

test('a draft finds the vehicle that it brought from another unit', async () => {
  const { condominium, resident, api } = await server.addHome();
  const [car, adjusted] = forms['/vehicles']();
  const { id } = await ok(api.post('/vehicles', car));
  await resident.update({ unit_id: (await server.addUnit(condominium)).id });
  const send = (changes) => api.post('/vehicles', { ...car, ...changes }, { 'draft-id': 'draft' });
  await ok(send({}));
  expect([await recordOf(api), (await ok(send({}))).id, (await send(adjusted)).body.record_id]).toEqual([
    id,
    id,
    id,
  ]);
});
