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

test.each([
  ['packages', {}, { carrier: 'Correios' }, { picked_up_at: '2026-03-10T12:00' }],
  ['remotes', { serial: 'RC-1' }, { label: 'Garagem', battery_type: 'CR2032' }, { retired: true }],
  ['visitors', visitor, { phone: '+5511987654321' }, { valid_until: '2026-03-12T00:00' }],
  ['common-areas', area, { opens_hour: 10, closes_hour: 18 }, { name: 'Piscina coberta' }],
])(
  'a PUT to %s keeps the fields that it leaves out, and null clears them',
  async (list, required, optional, change) => {
    const put = await putterOf(list, required);
    const each = (value) => Object.fromEntries(Object.keys(optional).map((name) => [name, value(name)]));
    const bare = await ok(put({}));
    await ok(put(optional));
    expect(await ok(put(change))).toMatchObject(optional);
    expect(await ok(put(each(() => null)))).toMatchObject(each((name) => bare[name]));
  },
);

test('a slot must fit in the hours that an area keeps', async () => {
  const put = await putterOf('common-areas', area);
  await ok(put({ opens_hour: 10, closes_hour: 14 }));
  expect((await put({ slot_hours: 5 })).body.fields).toEqual({ slot_hours: expect.stringContaining('(14)') });
});
