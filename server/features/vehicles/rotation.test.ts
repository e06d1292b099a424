import { addDays } from '@concierge/rules';
import { expect, test } from 'vitest';
import { allItems, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const [sunday, monday] = ['2026-03-08', '2026-03-09'];

const alertsOf = (resident) => allItems(resident.api, '/alerts?type=plate_rotation');

function runAt(day, time) {
  server.clock.set(`${day}T${time}-03:00`);
  return server.runJob('plate-rotation');
}

test('each final digit is announced on the evening before its weekday, and never for a weekend', async () => {
  const { resident } = await server.addHome();
  for (let digit = 0; digit <= 9; digit++) await ok(server.addVehicle(resident, { plate: `ABC1D2${digit}` }));
  const announced = [];
  for (let offset = 0; offset < 7; offset++) {
    await runAt(addDays(sunday, offset), '20:00');
    const tonight = (await alertsOf(resident)).filter(
      ({ created_at }) => created_at === server.clock.now().toISOString(),
    );
    announced.push(
      tonight
        .map(({ body }) => /ABC1D2(\d)/.exec(body)[1])
        .sort()
        .join(''),
    );
  }
  expect(announced).toEqual(['12', '34', '56', '78', '09', '', '']);
});

test('it fires from 20:00, once for each vehicle, resident and date', async () => {
  const { unit, resident } = await server.addHome();
  const housemate = await server.addResident(unit);
  const vehicle = await ok(server.addVehicle(resident));
  await runAt(monday, '19:59:59');
  expect(await alertsOf(resident)).toEqual([]);
  await Promise.all([runAt(monday, '20:00'), runAt(monday, '20:00')]);
  await runAt(monday, '20:15');
  for (const who of [resident, housemate])
    expect(await alertsOf(who)).toMatchObject([
      { ref_id: vehicle.id, body: 'The vehicle ABC1D23 is restricted on Tuesday, 10 March.' },
    ]);
  await runAt(addDays(monday, 7), '20:00');
  expect(await alertsOf(resident)).toHaveLength(2);
});

test('a server that was down catches up until midnight', async () => {
  const { resident } = await server.addHome();
  await ok(server.addVehicle(resident));
  await runAt(addDays(monday, 1), '00:00');
  expect(await alertsOf(resident)).toEqual([]);
  await runAt(addDays(monday, 7), '23:59:59');
  expect(await alertsOf(resident)).toHaveLength(1);
});

test("20:00 is the condominium's own", async () => {
  const { resident } = await server.addHome({ condominium: { time_zone: 'America/Manaus' } });
  await ok(server.addVehicle(resident));
  await runAt(monday, '20:00');
  expect(await alertsOf(resident)).toEqual([]);
  await runAt(monday, '21:00');
  expect(await alertsOf(resident)).toHaveLength(1);
});

test('nothing is announced outside a rotation city, or for a vehicle pending removal', async () => {
  const { resident: elsewhere } = await server.addHome({ condominium: { plate_rotation_city: false } });
  await ok(server.addVehicle(elsewhere));
  const { resident: seller } = await server.addHome();
  await ok(seller.api.delete(`/vehicles/${(await ok(server.addVehicle(seller))).id}`));
  await runAt(monday, '20:00');
  expect([await alertsOf(elsewhere), await alertsOf(seller)]).toEqual([[], []]);
});
