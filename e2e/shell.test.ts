import { links } from '@concierge/rules';
import { button, expect, expectAccessible, ok, shown, tab, test } from './harness/index.ts';

const heading = (page, name) => page.getByRole('heading', { name, level: 1 });

async function addLowRemotes(server, home, count) {
  const readings = [];
  for (let index = 0; index < count; index++) {
    const { serial } = await server.addRemote(home.unit, { label: `Car ${index}` });
    readings.push({ serial, battery_pct: 15, at: new Date().toISOString() });
  }
  await ok(server.reportBattery(home.condominium, readings));
}

test('a mistyped identifier and a wrong code are explained beside their fields', async ({
  page,
  server,
  home,
}) => {
  const identifier = page.getByLabel('E-mail or phone');
  await page.goto('/');
  await identifier.fill('98765-4321');
  await identifier.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter an e-mail, or a phone with its area code.');
  await expectAccessible(page);

  await identifier.fill(home.resident.email);
  const sentBefore = server.sent.length;
  await button(page, 'Send code').dblclick();
  const code = page.getByRole('textbox', { name: 'Code' });
  await code.waitFor();
  expect(server.sent).toHaveLength(sentBefore + 1);

  const right = server.lastCode(home.resident.email);
  await code.fill(right === '000000' ? '111111' : '000000');
  await expect(code).toHaveAttribute('aria-invalid', 'true');
  await code.fill(`${right.slice(0, 3)} ${right.slice(3)}`);
  await expect(heading(page, home.unit.label)).toBeVisible();
});

test('Back leads to the Inbox from an alert, and to Home from a link', async ({
  page,
  server,
  home,
  openApp,
}) => {
  await addLowRemotes(server, home, 1);
  await openApp(home.resident, links.inbox);
  await button(page, 'Car 0').click();
  await expect(page).toHaveURL(/\/remotes\/./);
  const link = page.url();
  await button(page, 'Back').click();
  await expect(heading(page, 'Inbox')).toBeVisible();

  await page.goto(link);
  await button(page, 'Back').click();
  await expect(heading(page, home.unit.label)).toBeVisible();

  await page.goto('/app/nowhere');
  await button(page, 'Go to Home').click();
  await expect(heading(page, home.unit.label)).toBeVisible();
});

test("switching unit closes the old unit's screens in other tabs", async ({
  page,
  server,
  home,
  openApp,
}) => {
  const beach = await server.addUnit(home.condominium, { label: 'Casa 7' });
  const { token } = await server.addResident(beach, { email: home.resident.email });
  await addLowRemotes(server, home, 1);
  await openApp({ token, id: home.resident.id }, links.inbox);
  await button(page, 'Car 0').click();
  await expect(button(page, 'Back')).toBeVisible();

  await tab(page, 'Home').click();
  await button(page, 'Switch unit').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Casa 7' }).click();
  await expect(heading(page, 'Casa 7')).toBeVisible();
  await tab(page, 'Inbox').click();
  await expect(heading(page, 'Inbox')).toBeVisible();
});

test('a page that fails to load keeps the list, and comes on a retry', async ({
  page,
  server,
  home,
  openApp,
}) => {
  await addLowRemotes(server, home, 55);
  const { items } = await ok(home.api.get('/alerts?limit=200'));
  const laterPages = (url) => url.searchParams.has('cursor');
  // The long wait keeps the app from trying again by itself before the button is tapped.
  await page.route(laterPages, (route) => route.fulfill({ status: 500, headers: { 'retry-after': '600' } }));
  const scrollTo = (target) =>
    expect(async () => {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 3000);
      await expect(target).toBeVisible({ timeout: 500 });
    }).toPass({ timeout: 30_000 });

  await openApp(home.resident, links.inbox);
  await scrollTo(shown(page, 'Could not refresh. Showing saved data.'));
  await page.unroute(laterPages);
  await button(page, 'Try again').click();
  const { title, body } = items.at(-1);
  await scrollTo(button(page, title).filter({ hasText: body }));
});

test('a double tap opens one screen, and goes back one', async ({ page, server, home, openApp }) => {
  await addLowRemotes(server, home, 6);
  await openApp(home.resident, links.remotes);
  // Both taps land before the new screen is drawn.
  await button(page, 'Car 3').evaluate((card) => [card.click(), card.click()]);
  await expect(heading(page, 'Car 3')).toBeVisible();

  /** The second tap lands on the new screen. */
  async function slowDoubleTap(control, newTitle) {
    await control.click();
    await expect(heading(page, newTitle)).toBeVisible();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
  }
  await slowDoubleTap(button(page, 'Back'), 'Gate remotes');
  await button(page, 'Back').click();
  await slowDoubleTap(button(page, /^Gate remotes/), 'Gate remotes');
  await button(page, 'Back').click();
  await expect(heading(page, home.unit.label)).toBeVisible();
});
