import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { sample } from '../../demo/cast.ts';
import { allItems, ok, startTestServer } from '../../testing/index.ts';
import { openReleasedDatabase } from '../../testing/releases.ts';

const sentCode = 'a'.repeat(32);

/** As release 1.0.0 stored them: everyone on a document bore the name of its latest registration. */
function addRegistrations({ visitors, access_passes }) {
  const [model] = visitors;
  const latest = { person_id: randomUUID(), person_name: 'Pedro', person_key: 'pedro' };
  for (const [index, [name, document]] of [
    ['Dona Maria', '900111222'],
    ['MARIA Souza', '900111222'],
    ['Pedro', '900111222'],
    ['João Lima', '00000'],
    ['João Souza', '00000'],
  ].entries())
    visitors.push({
      ...model,
      ...latest,
      id: randomUUID(),
      serial: 900 + index,
      unit_id: sample.ana.unit_id,
      created_by: null,
      name,
      document,
      status: 'active',
      recurring: true,
      valid_from: '2030-03-01T03:00Z',
      valid_until: '2030-04-01T03:00Z',
      created_at: '2030-03-01T03:00Z',
    });
  const sent = { id: randomUUID(), code: sentCode, visitor_id: visitors.at(-1).id };
  access_passes.push({ ...access_passes[0], ...sent, created_at: '2030-03-01T03:00Z' });
}

test('1.0.0: registrations are regrouped into people, and a sent code works until a resident leaves', async () => {
  const server = await startTestServer({ database: await openReleasedDatabase('1.0.0', addRegistrations) });
  onTestFinished(server.close);
  server.clock.set('2030-03-10T12:00-03:00');
  const ana = server.callerFor(await server.signIn(sample.ana.email));
  const listed = async () =>
    (await allItems(ana, '/visit-records/by-visitor?from=2030-03-10&to=2030-03-11')).map(({ name }) => name);
  expect(await listed()).toEqual(['João Lima', 'João Souza', 'MARIA Souza', 'Pedro']);
  const dates = { valid_from: '2030-03-10T00:00', valid_until: '2030-03-11T00:00' };
  await ok(ana.post('/visitors', { name: 'Sra. Maria', document: '900111222', ...dates }));
  expect(await listed()).toEqual(['João Lima', 'João Souza', 'Pedro', 'Sra. Maria']);

  const scan = () =>
    ok(server.provider.post(`/condominiums/${sample.condominiumId}/passes/validate`, { code: sentCode }));
  expect(await scan()).toMatchObject({ valid: true });
  await server.put('residents', { ...sample.bruno, moved_out: true });
  server.clock.set('2030-03-11T12:00-03:00');
  expect(await scan()).toEqual({ valid: false, reason: 'cancelled' });
});
