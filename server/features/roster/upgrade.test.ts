import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { sample } from '../../demo/cast.ts';
import { ok, startTestServer } from '../../testing/index.ts';
import { openReleasedDatabase } from '../../testing/releases.ts';

/** An import made unit 901 and loaded Otávio. A day later, the provider added his carer. */
function addUnit({ units, residents, stays }) {
  const [unit_id, importedAt] = [randomUUID(), '2030-03-10T15:00Z'];
  units.push({ id: unit_id, label: '901', condominium_id: sample.condominiumId, created_at: importedAt });
  for (const [name, created_at] of Object.entries({ Otávio: importedAt, Cida: '2030-03-11T15:00Z' })) {
    const [id, provided] = [randomUUID(), { name, email: null, phone: null }];
    residents.push({
      ...residents[0],
      ...provided,
      provided,
      id,
      unit_id,
      created_at,
      document: `RG0${name.length}`,
    });
    const imported = created_at === importedAt;
    stays?.push({
      ...stays[0],
      id: 900 + stays.length,
      resident_id: id,
      unit_id,
      added_at: created_at,
      imported,
    });
  }
}

test.each(['1.0.0', '1.1.0'])(
  '%s: someone whom an import loaded is missed, and nobody else',
  async (release) => {
    const server = await startTestServer({ database: await openReleasedDatabase(release, addUnit) });
    onTestFinished(() => server.close());
    server.clock.set('2030-04-10T15:00Z');
    const csv = 'Unidade;Nome;CPF\n901;Priscila;11122233301';
    const { held } = await ok(server.provider.post(`/condominiums/${sample.condominiumId}/roster`, { csv }));
    expect(held).toMatchObject([{ unit: '901', names: ['Otávio'] }]);
  },
);
