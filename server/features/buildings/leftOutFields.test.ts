import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const area = { name: 'Piscina', slot_hours: 2, max_days_ahead: 30, cancel_cutoff_hours: 0 };
const visitor = {
  name: 'João',
  document: '1234567',
  valid_from: '2026-03-10T00:00',
  valid_until: '2026-03-11T00:00',
};

async function putterOf(list, required) {
  server.clock.set('2026-03-10T12:00-03:00');
  const { condominium, unit } = await server.addHome();
  const path = `/${list}/${randomUUID()}`;
  return (fields) =>
    server.provider.put(path, { condominium_id: condominium.id, unit_id: unit.id, ...required, ...fields });
}

test("a package's collection keeps its carrier, and null clears it", async () => {
  const put = await putterOf('packages', {});
  await ok(put({ carrier: 'Correios' }));
  expect((await ok(put({ picked_up_at: '2026-03-10T12:00' }))).carrier).toBe('Correios');
  expect((await ok(put({ carrier: null }))).carrier).toBeNull();
});

test.each([
  ['remotes', { serial: 'RC-1' }, { label: 'Garagem' }, { label: null }],
  ['visitors', visitor, { phone: '+5511987654321' }, { phone: null }],
  ['common-areas', area, { opens_hour: 10, closes_hour: 18 }, { opens_hour: 8, closes_hour: 24 }],
])('a PUT to %s replaces the record', async (list, required, optional, leftOut) => {
  const put = await putterOf(list, required);
  expect(await ok(put(optional))).toMatchObject(optional);
  expect(await ok(put({}))).toMatchObject(leftOut);
});
