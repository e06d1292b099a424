import { dayMs, hourMs, links } from '@concierge/rules';
import { button, expect, expectAccessible, expectSaved, ok, reloadAt, shown, tab } from './harness/index.ts';
import { alerts, test } from './harness/remotes.ts';

const unreadMarks = (page) => page.getByRole('img', { name: 'Unread' });

/** Opens the app and waits until its socket is live. */
async function openLive(page, open) {
  const ready = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await open();
  await ready;
}

test('acceptance 6: 15% raises exactly one alert, and 14% the same day raises none', async ({
  page,
  server,
  home,
  openApp,
  report,
}) => {
  const remote = await server.addRemote(home.unit, { label: 'Car' });
  await openLive(page, () => openApp(home.resident, links.inbox));
  await expect(shown(page, 'No alerts yet')).toBeVisible();

  await report(remote, 15);
  await expect(alerts(page)).toContainText(`“Car” (${remote.serial}) was at 15%`);
  await expect(page.locator('[data-sonner-toast]')).toHaveText('Remote battery low');
  await expect(tab(page, 'Inbox')).toHaveAccessibleName('Inbox, 1 unread');
  await expectAccessible(page);

  await report(remote, 14);
  await alerts(page).click();
  await expect(page.getByRole('img', { name: 'Battery level: 14%' })).toBeVisible();
  await expect(tab(page, 'Inbox')).toHaveAccessibleName('Inbox');

  await button(page, 'Back').click();
  await reloadAt(page, /\/inbox$/);
  await expect(alerts(page)).toHaveCount(1);
  await expect(unreadMarks(page)).toHaveCount(0);
});

test("a remote shows its history and its next reminder, in the condominium's time", async ({
  page,
  server,
  home,
  openApp,
  report,
}) => {
  const remote = await server.addRemote(home.unit, { label: 'Car' });
  const now = Date.parse('2026-03-11T01:30:00Z');
  for (const [daysAgo, level] of [
    [80, 18],
    [75, 100],
    [40, 60],
    [0, 12],
  ]) {
    server.clock.set(now - daysAgo * dayMs);
    await report(remote, level);
  }
  await page.clock.setSystemTime(now);
  await openApp(home.resident);
  await expect(alerts(page)).toContainText('Car: 12%Replace the battery');
  await expectAccessible(page);
  await button(page, 'Gate remotes').click();
  await button(page, /^Car/).click();

  const main = page.getByRole('main');
  await expect(main).toContainText('Last seenToday, 22:30');
  await expect(main).toContainText('Battery replaced25 Dec 2025');
  await expect(main).toContainText('Next reminderNot before 17 Mar, 22:30');
  const chart = page.getByRole('img', { name: /^Battery chart/ });
  await expect(chart).toHaveAccessibleName(
    'Battery chart: first 18% (20 Dec 2025), last 12% (Today). 2 alerts.',
  );
  await chart.click({ position: { x: 190, y: 80 } });
  await expect(main).toContainText('60%29 Jan, 22:30');
  await expect(button(page, 'Call the concierge')).toBeVisible();
  await expectAccessible(page);
});

test('flag-only and never-heard remotes show no percentage', async ({
  page,
  server,
  home,
  openApp,
  report,
}) => {
  await server.addRemote(home.unit, { label: 'Spare' });
  await report(await server.addRemote(home.unit, { label: 'Bike' }), true);
  await openApp(home.resident, links.remotes);
  await expectAccessible(page);

  await button(page, /^Bike/).click();
  await expect(page.getByRole('img', { name: 'Battery level: Battery low' })).toBeVisible();
  await expect(shown(page, /^\d+%$/)).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, /^Spare/).click();
  await expect(shown(page, 'No reading yet')).toBeVisible();
  await expect(page.getByRole('main')).toContainText('Last seenNever');
});

test('Home and an open remote follow the gate: 15%, 100%, 10%, and a new name', async ({
  page,
  secondDevice,
  server,
  home,
  openApp,
  report,
}) => {
  const remote = await server.addRemote(home.unit, { label: 'Car', battery_type: 'CR2032' });
  await openLive(page, () => openApp(home.resident));
  await openLive(secondDevice, () => openApp(home.resident, links.remote(remote.id), secondDevice));
  const detail = secondDevice.getByRole('main');
  for (const [level, onHome, inDetail] of [
    [15, ['Gate remotes1 with a low battery', 'Car: 15%Replace the battery (CR2032)'], '15%Battery low'],
    [100, ['Gate remotes1 remote · battery OK'], '100%Battery OK'],
    [10, ['Gate remotes1 with a low battery', 'Car: 10%Replace the battery (CR2032)'], '10%Battery low'],
  ]) {
    await report(remote, level);
    await expect(button(page, /remote/i)).toHaveText(onHome);
    await expect(detail).toContainText(inDetail);
  }
  await expect(detail).toContainText('Buy a battery: CR2032');
  await expect(detail).toContainText('Battery replacedNot recorded');

  await button(secondDevice, 'Name this remote').click();
  await secondDevice.getByRole('textbox', { name: 'Name' }).fill('Blue van');
  await expectAccessible(secondDevice);
  await button(secondDevice, 'Save').click();
  await expect(secondDevice.getByRole('heading', { name: 'Blue van' })).toBeVisible();
  await expect(alerts(page)).toContainText('Blue van: 10%');

  await tab(page, 'Profile').click();
  await expect(page.getByRole('switch', { name: /^Low remote battery/ })).toContainText(
    `If unread for 30 minutes, also e-mailed to ${home.resident.email}`,
  );
});

test('a silent remote is never called good, not even by a copy saved before it fell silent', async ({
  page,
  server,
  home,
  openApp,
  network,
  report,
}) => {
  const now = Date.parse('2026-03-11T15:00:00Z');
  for (const [label, daysAgo, level] of [
    ['Spare', 34, 21],
    ['Car', 10, 80],
  ]) {
    server.clock.set(now - daysAgo * dayMs);
    await report(await server.addRemote(home.unit, { label }), level);
  }
  server.clock.set(now);
  await page.clock.setSystemTime(now);
  await openApp(home.resident);
  await expect(button(page, 'Gate remotes')).toHaveText('Gate remotes2 remotes');
  await expect(button(page, /^Spare/)).toContainText('No signal since 5 FebPress it at the gate');
  await button(page, 'Gate remotes').click();
  await expect(button(page, /^Spare/)).toContainText('Last reading: 21%No signal since 5 Feb');
  await expect(button(page, /^Car/)).toContainText('Battery OK · 80%');
  await button(page, /^Spare/).click();
  await expect(page.getByRole('main')).toContainText('No signal since 5 FebPress it at the gate');
  await expectAccessible(page);

  await expectSaved(page, '"/remotes"');
  await network.cut();
  await page.clock.setSystemTime(now + 5 * dayMs);
  await page.reload();
  await button(page, 'Back').click();
  await expect(button(page, /^Car/)).toContainText('No signal since 1 MarPress it at the gate');
});

test('alerts raised while cut off arrive on reconnecting, with no gap and no double', async ({
  page,
  home,
  openApp,
  network,
  runLow,
}) => {
  await openLive(page, () => openApp(home.resident, links.inbox));
  await runLow('Before');
  await expect(alerts(page)).toHaveCount(1);

  await network.cut();
  await expect(shown(page, 'Showing saved data')).toBeVisible();
  await runLow('During');
  await network.restore();
  await expect(alerts(page)).toHaveCount(2);
  await runLow('After');
  await expect(alerts(page)).toHaveCount(3);
  const top = async (label) => (await button(page, `“${label}”`).boundingBox()).y;
  await expect
    .poll(
      async () =>
        (await top('After')) < (await top('During')) && (await top('During')) < (await top('Before')),
    )
    .toBe(true);
  await expect(shown(page, 'Showing saved data')).toHaveCount(0);
});

test('a socket that goes silent is replaced after one unanswered heartbeat', async ({
  page,
  home,
  openApp,
  runLow,
}) => {
  let sockets = 0;
  await page.routeWebSocket(/\/ws/, (socket) => void (sockets++ && socket.connectToServer()));
  await page.clock.install();
  await openApp(home.resident, links.inbox);
  await expect(shown(page, 'No alerts yet')).toBeVisible();
  await expect.poll(() => sockets).toBe(1);

  await runLow('Car');
  await expect(async () => {
    await page.clock.runFor(5_000);
    expect(sockets).toBeGreaterThan(1);
  }).toPass({ intervals: [50] });
  await expect(alerts(page)).toHaveCount(1);
});

test('offline, a cold start shows the saved inbox, and an alert opened then is marked later', async ({
  page,
  home,
  openApp,
  network,
  runLow,
}) => {
  await runLow('Car');
  await openApp(home.resident, links.inbox);
  await expectSaved(page, '["infinite","/alerts"');

  await network.cut();
  await page.reload();
  await expect(shown(page, 'Showing saved data')).toBeVisible();
  await expect(button(page, 'Mark all as read')).toBeDisabled();
  await alerts(page).click();
  await expect(shown(page, 'This needs a connection')).toBeVisible();
  await expect(button(page, 'Call the concierge')).toBeEnabled();

  await network.restore();
  await expect(page.getByRole('img', { name: 'Battery level: 15%' })).toBeVisible();
  await expect(tab(page, 'Inbox')).toHaveAccessibleName('Inbox');
});

test("read state agrees across a resident's devices, and spares the neighbour's", async ({
  page,
  secondDevice,
  server,
  home,
  openApp,
  runLow,
}) => {
  const partner = await server.addResident(home.unit);
  for (const label of ['Car', 'Bike', 'Spare']) await runLow(label);
  await openApp(home.resident, links.inbox);
  await openApp(home.resident, links.inbox, secondDevice);
  await expect(unreadMarks(secondDevice)).toHaveCount(3);

  await button(page, /“Bike”/).click();
  await expect(unreadMarks(secondDevice)).toHaveCount(2);
  await button(secondDevice, 'Mark all as read').click();
  await expect(tab(page, 'Inbox')).toHaveAccessibleName('Inbox');
  expect((await ok(partner.api.get('/alerts'))).unread_count).toBe(3);
});

test("an alert of the resident's other unit reaches them and opens in that unit", async ({
  page,
  server,
  home,
  openApp,
  runLow,
}) => {
  const beach = await server.addUnit(home.condominium, { label: 'Casa 7' });
  await server.addResident(beach, { email: home.resident.email });
  await runLow('City car');
  await openLive(page, () => openApp(home.resident, links.inbox));
  await alerts(page).click();
  await expect(page.getByRole('heading', { name: 'City car' })).toBeVisible();
  await tab(page, 'Home').click();

  await runLow('Buggy', beach);
  await expect(shown(page, 'Remote battery low · Casa 7')).toBeVisible();
  await button(page, /“Buggy”/).click();
  await expect(page.getByRole('heading', { name: 'Buggy' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Casa 7' })).toBeVisible();

  // The screen left open in the first unit is gone.
  await tab(page, 'Inbox').click();
  await expect(alerts(page)).toHaveText([/Buggy/]);
  await expect(unreadMarks(page)).toHaveCount(0);
});

test('the inbox has day headings, filters by type and unread, and pages', async ({
  page,
  server,
  home,
  openApp,
  runLow,
}) => {
  const now = Date.parse('2026-03-11T15:00:00Z');
  server.clock.set(now - 13 * hourMs);
  await runLow('Oldest');
  server.clock.set(now);
  for (let count = 0; count < 52; count++) await runLow(`Remote ${count}`);
  await page.clock.setSystemTime(now);
  await openApp(home.resident, links.inbox);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();

  await alerts(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(button(page, /“Oldest”/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await expect(button(page, /“Oldest”/)).toContainText('23:00');
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();

  await button(page, 'Packages').and(page.locator('[aria-pressed]')).click();
  await expect(shown(page, 'No alert matches')).toBeVisible();
  await button(page, 'Show all alerts').click();
  await button(page, /^Unread$/).click();
  await button(page, 'Mark all as read').click();
  await expect(shown(page, 'No alert matches')).toBeVisible();
});
