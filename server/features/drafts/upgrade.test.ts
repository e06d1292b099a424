import { expect, onTestFinished, test } from 'vitest';
import { sample } from '../../demo/cast.ts';
import { idFromText } from '../../http/idempotency.ts';
import { ok, startTestServer } from '../../testing/index.ts';
import { openReleasedDatabase } from '../../testing/releases.ts';

test('1.1.0: a draft whose reply was lost before the upgrade still finds its record, and makes no second one', async () => {
  const car = { plate: 'QRS4321', make: 'Fiat', model: 'Uno', color: 'Azul', type: 'car' };
  const idOf = (content) =>
    idFromText(
      JSON.stringify([
        sample.ana.id,
        sample.ana.unit_id,
        '/vehicles',
        'draft',
        Object.entries(content).flat(),
      ]),
    );
  const record_id = idOf(car);
  const database = await openReleasedDatabase('1.1.0', ({ vehicles, saved_drafts }) => {
    vehicles.push({
      ...vehicles[0],
      ...car,
      id: record_id,
      plate_key: 'QRS4321',
      unit_id: sample.ana.unit_id,
    });
    saved_drafts.push({ id: idOf({}), record_id });
  });
  const server = await startTestServer({ database });
  onTestFinished(server.close);
  const ana = server.callerFor(await server.signIn(sample.ana.email));
  const send = (changes) => ana.post('/vehicles', { ...car, ...changes }, { 'draft-id': 'draft' });

  expect(await ok(ana.get('/drafts/record?draft_id=draft'))).toEqual({ record_id });
  expect(await ok(send({}))).toMatchObject({ id: record_id });
  expect((await send({ plate: 'QRS4322' })).body).toMatchObject({ code: 'already_saved', record_id });
});
