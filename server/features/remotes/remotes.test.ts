import { dayMs } from '@concierge/rules';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();

let home, remote, path;
beforeEach(async () => {
  server.clock.set('2026-03-10T15:00:00Z');
  home = await server.addHome();
  remote = await server.addRemote(home.unit, { serial: 'AB-123', label: 'Controle 1' });
  path = `/remotes/${remote.id}`;
});

const name = (label) => ok(home.api.patch(path, { label }));
const labelFor = async ({ api }) => (await ok(api.get(path))).label;

test("a resident's name for a remote shows to the unit and in its alert, with the battery type", async () => {
  const housemate = await server.addResident(home.unit);
  await remote.update({ battery_type: ' CR2032 ' });
  expect(await name('  Carro  da Ana ')).toMatchObject({ label: 'Carro da Ana', battery_type: 'CR2032' });
  await ok(server.reportBattery(home.condominium, [{ serial: 'AB-123', battery_pct: 9 }]));
  expect((await ok(housemate.api.get('/alerts'))).items[0].body).toBe(
    'The remote “Carro da Ana” (AB-123) was at 9%. Replace the battery (CR2032) so that the gate keeps opening.',
  );
  expect(await name('')).toMatchObject({ label: 'Controle 1' });
});

test('a name that is missing or too long is refused, and so is a neighbour', async () => {
  expect((await home.api.patch(path, {})).status).toBe(422);
  expect((await home.api.patch(path, { label: 'a'.repeat(61) })).body.fields).toHaveProperty('label');
  const neighbour = await server.addResident(await server.addUnit(home.condominium));
  expect((await neighbour.api.patch(path, { label: 'Meu' })).status).toBe(404);
  expect(await labelFor(home)).toBe('Controle 1');
});

test('a provider that repeats its label leaves the name alone, and a new label replaces it', async () => {
  await name('Carro');
  await remote.update({ battery_type: 'A23' });
  expect(await labelFor(home)).toBe('Carro');
  expect(await remote.update({ label: 'Garagem' })).toMatchObject({ label: 'Garagem', battery_type: 'A23' });
  expect(await remote.update({ battery_type: null })).toMatchObject({ battery_type: null });
});

test('the name does not reach the next household, or another unit', async () => {
  await name('Carro da Ana');
  await home.resident.update({ moved_out: true });
  server.clock.advance(dayMs);
  const newcomer = await server.addResident(home.unit, { document: '99887766', moved_in_on: '2026-03-11' });
  expect(await labelFor(newcomer)).toBe('Controle 1');

  await ok(newcomer.api.patch(path, { label: 'Moto' }));
  const nextDoor = await server.addUnit(home.condominium);
  await remote.update({ unit_id: nextDoor.id });
  expect(await labelFor(await server.addResident(nextDoor))).toBe('Controle 1');
});

test('the provider lists the remotes in use by condition', async () => {
  for (const serial of ['low', 'silent', 'ok', 'retired'])
    await server.addRemote(home.unit, { serial, retired: serial === 'retired' });
  await ok(
    server.reportBattery(home.condominium, [
      { serial: 'low', battery_pct: 5, at: '2026-01-01T10:00' },
      { serial: 'silent', battery_pct: 21, at: '2026-02-04T10:00' },
      { serial: 'ok', low: false },
      { serial: 'retired', low: true },
    ]),
  );
  for (const condition of ['low', 'silent', 'ok', 'unheard']) {
    const { items } = await ok(
      server.provider.get(`/remotes?unit_id=${home.unit.id}&condition=${condition}`),
    );
    expect(items).toMatchObject([{ condition, serial: condition === 'unheard' ? 'AB-123' : condition }]);
  }
});

test('each change tells the units concerned once, a batch of 5,000 too, and a repeat tells nobody', async () => {
  const { condominium, unit, api } = await server.addHome();
  const nextDoor = await server.addUnit(condominium);
  const told = [];
  const listener = ({ topics, viewers: { unitIds } }) =>
    topics.includes('remotes') && unitIds?.includes(unit.id) && told.push(unitIds.toSorted());
  server.context.events.on('records_changed', listener);
  onTestFinished(() => void server.context.events.off('records_changed', listener));
  const readings = Array.from({ length: 5000 }, (_, age) => ({
    serial: 'AB-123',
    battery_pct: 50,
    at: new Date(server.clock.now() - age * 1000),
  }));

  const added = await server.addRemote(unit, { serial: 'AB-123' });
  await ok(server.reportBattery(condominium, readings));
  await ok(server.reportBattery(condominium, readings.slice(0, 1)));
  await added.update({});
  await ok(api.patch(`/remotes/${added.id}`, { label: 'Carro' }));
  await added.update({ unit_id: nextDoor.id });
  await expect.poll(() => told).toEqual([[unit.id], [unit.id], [unit.id], [unit.id, nextDoor.id].sort()]);
});
