import { links } from '@concierge/rules';
import {
  button,
  expect,
  expectAccessible,
  holdNextWrite,
  loseNextReply,
  ok,
  shown,
  test,
} from './harness/index.ts';

// Past midnight in the condominium, while the browser's zone is still on the day before.
const now = '2026-03-10T01:00-03:00';

test.beforeEach(async ({ page, server }) => {
  server.clock.set(now);
  await page.clock.setSystemTime(now);
});

const book = (resident, area, starts_at) =>
  ok(resident.api.post('/reservations', { area_id: area.id, starts_at }));

test('acceptance 7: a slot that overlaps a confirmed reservation is refused as unavailable', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const area = await server.addCommonArea(home.condominium);
  const neighbour = await server.addResident(await server.addUnit(home.condominium));
  await openApp(home.resident, links.bookArea(area.id));
  await button(page, 'Saturday, 14 March 2026').click();
  await button(page, '20:00').click();

  await book(neighbour, area, '2026-03-14T18:00');
  await button(page, 'Confirm reservation').click();
  await expect(shown(page, 'Slot unavailable')).toBeVisible();
  await expect(button(page, '20:00')).toHaveCount(0);
  await expect(button(page, '14:00')).toBeVisible();
  expect((await ok(home.api.get('/reservations'))).items).toEqual([]);
  await expectAccessible(page);
});

test('acceptance 12: with reservations off, Home has no Reservations tile', async ({
  page,
  home,
  openApp,
}) => {
  await home.condominium.update({ reservations_enabled: false });
  await openApp(home.resident);
  await expect(button(page, 'Vehicles')).toBeVisible();
  await expect(button(page, 'Reservations')).toHaveCount(0);
  await home.condominium.update({ reservations_enabled: true });
  await expect(button(page, 'Reservations')).toBeVisible();
});

test('an area, a date and a slot make one reservation, which can be cancelled', async ({
  page,
  server,
  home,
  openApp,
}) => {
  await server.addCommonArea(home.condominium, { max_days_ahead: 7 });
  await openApp(home.resident);
  await button(page, 'Reservations').click();
  await button(page, 'New reservation').first().click();
  await button(page, /Salão de festas/).waitFor();
  await expectAccessible(page);
  await button(page, /Salão de festas/).click();
  for (const barred of ['Monday, 9 March 2026', 'Wednesday, 18 March 2026'])
    await expect(button(page, barred)).toBeDisabled();
  await button(page, 'Tuesday, 17 March 2026').click();
  await button(page, '18:00').click();
  await button(page, 'Confirm reservation').dblclick();

  const card = button(page, /Salão de festas.*18:00–22:00.*Confirmed/);
  await card.waitFor();
  await expectAccessible(page);
  await card.click();
  await expect(shown(page, 'You can cancel until 16 Mar 2026, 18:00')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel reservation').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel reservation' }).click();
  await expect(shown(page, /^Cancelled$/)).toBeVisible();
  expect((await ok(home.api.get('/reservations'))).items).toMatchObject([
    { starts_at: '2026-03-17T21:00:00.000Z', status: 'cancelled' },
  ]);

  await button(page, 'Back').click();
  await button(page, /Cancelled/).waitFor();
  await button(page, 'Back').click();
  await expect(button(page, 'Vehicles')).toBeVisible();
});

test('the cutoff and the limit of two are explained', async ({ page, server, home, openApp }) => {
  const area = await server.addCommonArea(home.condominium);
  const tonight = await book(home.resident, area, '2026-03-10T18:00');
  await book(home.resident, area, '2026-03-12T18:00');
  await openApp(home.resident, links.reservation(tonight.id));
  await expect(shown(page, 'The time to cancel ended on 9 Mar 2026, 18:00')).toBeVisible();
  await expect(button(page, 'Cancel reservation')).toHaveCount(0);

  await page.goto(`/app${links.newReservation}`);
  await expect(shown(page, 'You already hold 2 future reservations')).toBeVisible();
  await expectAccessible(page);
  await button(page, /Salão de festas/).click();
  await button(page, 'Tuesday, 10 March 2026').click();
  await button(page, '08:00').click();
  await expect(shown(page, 'too close to the start to be cancelled')).toBeVisible();
  await button(page, 'Confirm reservation').click();
  await expect(page.getByRole('alert').getByText('You already hold 2 future reservations')).toBeVisible();
});

test("on the smallest phone a date brings its times into view, and they follow a neighbour's booking", async ({
  page,
  server,
  home,
  openApp,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const area = await server.addCommonArea(home.condominium);
  const neighbour = await server.addResident(await server.addUnit(home.condominium));
  await openApp(home.resident, links.bookArea(area.id));
  await button(page, 'Saturday, 14 March 2026').click();
  await expect(button(page, '08:00')).toBeInViewport({ ratio: 1 });
  await expect(button(page, '14:00')).toBeInViewport({ ratio: 1 });

  const { id } = await book(neighbour, area, '2026-03-14T08:00');
  await expect(button(page, '08:00')).toHaveCount(0);
  await ok(neighbour.api.delete(`/reservations/${id}`));
  await expect(button(page, '08:00')).toBeVisible();
});

test('a changed length is confirmed again, a lost reply books once, and the screens follow staff', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const area = await server.addCommonArea(home.condominium);
  await openApp(home.resident, links.bookArea(area.id));
  await button(page, 'Saturday, 14 March 2026').click();
  await button(page, '18:00').click();
  await area.update({ slot_hours: 2 });
  await button(page, 'Confirm reservation').click();
  await expect(shown(page, 'now last 2 h. Check the time and confirm again')).toBeVisible();
  await expect(shown(page, '18:00–20:00')).toBeVisible();

  await loseNextReply(page, '/reservations');
  await button(page, 'Confirm reservation').click();
  await expect(shown(page, 'Reservation confirmed')).toBeVisible();
  const { items } = await ok(home.api.get('/reservations'));
  expect(items).toMatchObject([
    { starts_at: '2026-03-14T21:00:00.000Z', ends_at: '2026-03-14T23:00:00.000Z' },
  ]);

  await button(page, /18:00–20:00/).click();
  await expect(shown(page, /^Confirmed$/)).toBeVisible();
  await ok(server.provider.patch(`/reservations/${items[0].id}`, { status: 'cancelled' }));
  await expect(shown(page, /^Cancelled$/)).toBeVisible();

  await home.condominium.update({ reservations_enabled: false });
  await expect(shown(page, 'Reservations are off')).toBeVisible();
  for (const link of [links.reservations, links.newReservation, links.bookArea(area.id)]) {
    await page.goto(`/app${link}`);
    await expect(shown(page, 'Reservations are off')).toBeVisible();
  }
  await expect(button(page, 'Try again')).toHaveCount(0);
});

test('a booking that fails after Back comes back with its date and time', async ({
  page,
  server,
  home,
  openApp,
}) => {
  await server.addCommonArea(home.condominium);
  await openApp(home.resident, links.newReservation);
  await button(page, /Salão de festas/).click();
  await button(page, 'Saturday, 14 March 2026').click();
  await button(page, '18:00').click();
  const save = await holdNextWrite(page, '/reservations');
  await button(page, 'Confirm reservation').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Choose an area' })).toBeVisible();
  await save.fail();
  await button(page, /^Open$/).click();
  await expect(shown(page, '14 Mar · 18:00–22:00')).toBeVisible();
  await button(page, 'Confirm reservation').click();
  await expect(button(page, /18:00–22:00.*Confirmed/)).toBeVisible();
});
