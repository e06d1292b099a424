import { links } from '@concierge/rules';
import { button, expect, expectSaved, ok, reloadAt, shown, tab } from './harness/index.ts';
import { alerts, test } from './harness/remotes.ts';

const isApi = ({ pathname }) => !/^\/(app|health)/.test(pathname);

/** Answers the app's requests with this reply for as long as one is set. The socket stays up. */
async function failRequests(page) {
  const failing = { reply: undefined, count: 0 };
  await page.route(isApi, (route) => {
    if (!failing.reply) return route.fallback();
    failing.count++;
    return route.fulfill(failing.reply);
  });
  return failing;
}

/** Opens the app, and waits until it has looked for alerts and its socket is open. */
async function openAndListen({ page, openApp }, resident, link?) {
  const ready = new Promise((resolve) =>
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => /ready/.test(payload) && resolve()),
    ),
  );
  await openApp(resident, link);
  await ready;
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain('announced.');
}

test('a change fetches only what it made stale, once, and a screen refreshes when it is returned to', async ({
  page,
  server,
  home,
  openApp,
}) => {
  await openAndListen({ page, openApp }, home.resident, links.packages);
  await expect(shown(page, 'No packages yet')).toBeVisible();
  // The fetches that follow the socket's opening are over once the first change has shown.
  await server.put('packages', { unit_id: home.unit.id, carrier: 'Loggi' });
  await expect(button(page, /^Loggi/)).toBeVisible();

  const fetched = [];
  page.on('request', (request) => fetched.push(new URL(request.url()).pathname));
  const { id } = await server.put('packages', { unit_id: home.unit.id, carrier: 'Correios' });
  await expect(tab(page, 'Inbox')).toHaveAccessibleName('Inbox, 2 unread');
  await button(page, /^Correios/).click();
  await expect(button(page, 'All packages')).toBeVisible();
  expect(fetched.filter((path) => !/^\/(alerts|me|health|packages\/)/.test(path))).toEqual(['/packages']);

  // Written behind the server's back, so that no frame tells of it.
  await server.db.updateTable('packages').set({ carrier: 'Jadlog' }).where('id', '=', id).execute();
  await button(page, 'Back').click();
  await expect(button(page, /^Jadlog/)).toBeVisible();
});

test("an alert raised while requests fail shows once they work, and a list gives the server's reason meanwhile", async ({
  page,
  home,
  openApp,
  runLow,
}) => {
  const failing = await failRequests(page);
  await openAndListen({ page, openApp }, home.resident);
  await button(page, 'Vehicles').waitFor();
  failing.reply = { status: 503, json: { code: 'unavailable', message: 'The database is restarting.' } };
  await runLow('Car');
  await expect.poll(() => failing.count).toBeGreaterThan(3);
  failing.reply = undefined;
  await Promise.all([
    expect(alerts(page)).toHaveText([/Car/]),
    expect(tab(page, 'Inbox')).toHaveAccessibleName('Inbox, 1 unread'),
    expect(page.locator('[data-sonner-toast]')).toHaveText(/Remote battery low/),
  ]);

  failing.reply = { status: 503, json: { code: 'unavailable', message: 'The database is restarting.' } };
  await button(page, 'Vehicles').click();
  await expect(shown(page, 'The database is restarting.')).toBeVisible();
  failing.reply = undefined;
  await expect(shown(page, 'No vehicles yet')).toBeVisible();
});

test('offline, an alert opens on its own level, and is read at once and on the server after a restart', async ({
  page,
  server,
  home,
  openApp,
  network,
  report,
}) => {
  const [seen, unseen] = await Promise.all(
    ['Car', 'Van'].map((label) => server.addRemote(home.unit, { label })),
  );
  await report(seen, 20);
  await openAndListen({ page, openApp }, home.resident, links.remote(seen.id));
  await expect(shown(page, 'Battery OK')).toBeVisible();
  await button(page, 'Back').click();
  await report(seen, 12);
  await report(unseen, 7);
  await expect(alerts(page)).toHaveCount(2);
  await expectSaved(page, 'was at 7%');
  await expectSaved(page, `/remotes/${unseen.id}`);
  await network.cut();

  for (const [name, level, left] of [
    [/Car:\s12%/, '12%', 'Inbox, 1 unread'],
    [/Van:\s7%/, '7%', 'Inbox'],
  ]) {
    await button(page, name).click();
    await expect(page.getByRole('img', { name: new RegExp(level) }).first()).toBeVisible();
    await expect(shown(page, 'Battery OK')).toHaveCount(0);
    await expect(button(page, 'Call the concierge')).toBeVisible();
    await expect(tab(page, 'Inbox')).toHaveAccessibleName(left);
    await button(page, 'Back').click();
  }

  await tab(page, 'Inbox').click();
  await reloadAt(page, /\/inbox$/);
  await expect(alerts(page)).toHaveCount(2);
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
  expect((await ok(home.api.get('/alerts'))).unread_count).toBe(2);
  await page.goto('/health');
  await network.restore();
  await page.goto('/app/');
  await expect.poll(async () => (await ok(home.api.get('/alerts'))).unread_count).toBe(0);
});

test('offline, a record that was never opened shows as its row, and a row as its detail', async ({
  page,
  server,
  home,
  openApp,
  network,
}) => {
  const old = { unit_id: home.unit.id, received_at: '2026-03-10T14:05', picked_up_at: '2026-03-10T19:40' };
  const { id } = await server.put('packages', { ...old, carrier: 'Correios' });
  await server.put('packages', { ...old, carrier: 'Loggi' });
  await openAndListen({ page, openApp }, home.resident, links.packages);
  await expect(button(page, /^Correios/)).toBeVisible();
  await page.route(
    ({ pathname }) => pathname === '/packages',
    (route) => route.abort(),
  );
  await server.db.updateTable('packages').set({ carrier: 'Jadlog' }).where('id', '=', id).execute();
  await button(page, /^Correios/).click();
  await expect(shown(page, 'Jadlog')).toBeVisible();

  await network.cut();
  await button(page, 'Back').click();
  await expect(button(page, /^Jadlog/)).toBeVisible();
  await button(page, /^Loggi/).click();
  await expect(shown(page, '10 Mar 2026, 19:40')).toBeVisible();
});

test('a chip has its own "Mark all as read", and is cleared by "See all" and by a change of unit', async ({
  page,
  server,
  home,
  openApp,
  runLow,
}) => {
  const beach = await server.addUnit(home.condominium, { label: 'Casa 7' });
  await server.addResident(beach, { email: home.resident.email });
  await server.put('packages', { unit_id: home.unit.id });
  await runLow('Car');
  await runLow('Van');
  await runLow('Buggy', beach);
  await openApp(home.resident, links.inbox);
  const batteryChip = button(page, /^Battery$/);

  await batteryChip.click();
  await expect(shown(page, /^2 unread$/)).toBeVisible();
  await button(page, 'Mark all as read').click();
  await expect(button(page, 'Mark all as read')).toHaveCount(0);
  expect((await ok(home.api.get('/alerts'))).unread_by_type).toEqual({ package_arrived: 1 });

  await button(page, /“Car”/).click();
  await tab(page, 'Home').click();
  await button(page, 'See all').click();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await expect(button(page, /A package arrived/)).toBeVisible();
  await expect(batteryChip).toHaveAttribute('aria-pressed', 'false');

  await button(page, /^Visitors$/).click();
  await expect(shown(page, 'Nothing here')).toBeVisible();
  await button(page, /^Switch$/).click();
  await expect(alerts(page)).toHaveText([/“Buggy”/]);
});

test('an alert whose remote went to another unit says so', async ({
  page,
  server,
  home,
  openApp,
  report,
}) => {
  const remote = await server.addRemote(home.unit);
  await report(remote, 15);
  await remote.update({ unit_id: (await server.addUnit(home.condominium, { label: 'Casa 7' })).id });
  await openApp(home.resident, links.inbox);
  await button(page, /^Settled/).click();
  await expect(shown(page, /remote is no longer/)).toBeVisible();
  await expect(button(page, 'Try again')).toHaveCount(0);
});
