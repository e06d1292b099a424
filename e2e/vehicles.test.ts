import { links } from '@concierge/rules';
import {
  button,
  expect,
  expectAccessible,
  expectSaved,
  field,
  loseNextReply,
  ok,
  shown,
  tab,
  test,
} from './harness/index.ts';

test('acceptance 9: a plate ending in 3 is announced on Monday at 20:00, and the alert opens the vehicle', async ({
  page,
  server,
  home,
  openApp,
}) => {
  await ok(server.addVehicle(home.resident, { plate: 'BRA2E13' }));
  await openApp(home.resident);
  await tab(page, 'Inbox').click();
  const alertsAfter = async (time) => {
    server.clock.set(time);
    await server.runJob('plate-rotation');
    return (await ok(home.api.get('/alerts'))).items.length;
  };
  const [sunday, monday] = ['2026-03-08', '2026-03-09'];
  expect(await alertsAfter(`${sunday}T20:00-03:00`)).toBe(0);
  expect(await alertsAfter(`${monday}T19:59-03:00`)).toBe(0);
  expect(await alertsAfter(`${monday}T20:00-03:00`)).toBe(1);

  await button(page, /BRA2E13 is restricted on Tuesday, 10 March/).click();
  await expect(page.getByRole('heading', { name: 'BRA2E13' })).toBeVisible();
  await expect(shown(page, /^Tuesday$/)).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 10: a deleted vehicle stays listed as pending removal', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const { id } = await ok(server.addVehicle(home.resident));
  const status = async () => (await ok(server.provider.get(`/vehicles/${id}`))).status;
  await openApp(home.resident);
  await button(page, 'Vehicles').click();
  await button(page, /ABC1D23/).click();
  await button(page, 'Delete vehicle').click();
  await button(page, 'Cancel').click();
  expect(await status()).toBe('active');

  await button(page, 'Delete vehicle').click();
  await button(page, 'Request removal').click();
  await expect(shown(page, 'The operator has your request')).toBeVisible();
  expect(await status()).toBe('removal_requested');
  await button(page, 'Back').click();
  await expect(button(page, /ABC1D23.*Pending removal/)).toBeVisible();
  await expectAccessible(page);
});

test('a vehicle is added as people type it, once, and then edited', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const neighbour = await server.addResident(await server.addUnit(home.condominium));
  await ok(server.addVehicle(neighbour, { plate: 'ABC1C34' }));
  await openApp(home.resident, links.vehicles);
  await button(page, 'Add vehicle').first().click();
  for (const [name, text] of Object.entries({ Plate: 'ab-12', Make: 'Honda', Model: 'CG 160', Color: 'Red' }))
    await field(page, name).fill(text);
  await page.getByLabel('Type').selectOption('Motorcycle');
  await button(page, 'Save').click();
  await expect(shown(page, 'Use a plate such as')).toBeVisible();
  await field(page, 'Plate').fill('abc-1234');
  await button(page, 'Save').click();
  await expect(shown(page, 'already registered')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Plate').fill('ghe 5519');
  await button(page, 'Save').dblclick();
  await button(page, /GHE5519/).click();
  await button(page, 'Edit vehicle').click();
  await field(page, 'Color').fill('Blue');
  await button(page, 'Save').click();
  await expect(shown(page, /^Blue$/)).toBeVisible();
  expect((await ok(home.api.get('/vehicles'))).items).toMatchObject([
    { plate: 'GHE5519', type: 'motorcycle', color: 'Blue' },
  ]);
});

test('offline, the saved list shows and adding is disabled', async ({
  page,
  server,
  home,
  openApp,
  network,
}) => {
  await ok(server.addVehicle(home.resident));
  await openApp(home.resident, links.vehicles);
  await expectSaved(page, 'ABC1D23');
  await network.cut();
  await page.reload();
  await expect(shown(page, 'Showing saved data')).toBeVisible();
  await expect(button(page, /ABC1D23/)).toBeVisible();
  await expect(button(page, 'Add vehicle')).toBeDisabled();
});

test('an edit sends only its own field, while a correction made elsewhere shows', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const { id } = await ok(server.addVehicle(home.resident));
  await openApp(home.resident, links.vehicle(id));
  await button(page, 'Edit vehicle').click();
  await field(page, 'Color').fill('Blue');
  await ok(home.api.patch(`/vehicles/${id}`, { plate: 'GHE5519' }));
  await expect(field(page, 'Plate')).toHaveValue('GHE5519');
  const sent = page.waitForRequest((request) => request.method() === 'PATCH' && request.url().endsWith(id));
  await button(page, 'Save').click();
  expect((await sent).postDataJSON()).toEqual({ color: 'Blue' });
  await expect(shown(page, /^Blue$/)).toBeVisible();

  await ok(server.provider.patch(`/vehicles/${id}`, { status: 'removed' }));
  await expect(shown(page, /^Removed$/)).toBeVisible();
});

test('a plate that awaits removal says so, and a save whose reply was lost is found', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const old = await ok(server.addVehicle(home.resident));
  await ok(home.api.delete(`/vehicles/${old.id}`));
  await openApp(home.resident, links.vehicles);
  await button(page, 'Add vehicle').click();
  for (const [name, text] of Object.entries({ Plate: old.plate, Make: 'Fiat', Model: 'Uno', Color: 'Red' }))
    await field(page, name).fill(text);
  await button(page, 'Save').click();
  await expect(shown(page, 'waiting to be removed')).toBeVisible();

  await field(page, 'Plate').fill('GHE5519');
  await loseNextReply(page, '/vehicles');
  await button(page, 'Save').click();
  await expect(shown(page, 'Vehicle saved')).toBeVisible();
  await expect(button(page, /GHE5519.*Red/)).toBeVisible();
  expect((await ok(home.api.get('/vehicles'))).items).toHaveLength(2);
});
