import { hourMs, links } from '@concierge/rules';
import { allItems } from '@concierge/server/testing';
import { button, expect, expectAccessible, expectSaved, ok, shown, tab, test } from './harness/index.ts';

const sent = 'Alert sent, operator notified';
const seen = 'The operator has seen your alert';
const unanswered = 'No operator has answered';
const noConnection = 'No connection; call the concierge';
const dialButton = (page) => button(page, /^Call( the concierge)?$/);
const alarmsOf = ({ api }) => allItems(api, '/panic');
const isAlarmCall = ({ pathname }) => pathname === '/panic';
const advance = (server, { id }, status) => ok(server.provider.patch(`/panic-events/${id}`, { status }));

/** Holds the button for this long, with the page's clock stopped so that a slow machine changes nothing. */
async function hold(page, ms = 3_000) {
  await button(page, 'Hold for 3 seconds').hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await page.mouse.down();
  await page.clock.runFor(100);
  await expect(shown(page, 'Keep holding')).toBeVisible();
  await page.clock.fastForward(ms);
  await page.mouse.up();
  await page.clock.resume();
}

/** Lets every alarm reach the server, and loses the reply while `losing()` holds. */
const loseReplies = (page, losing) =>
  page.route(isAlarmCall, async (route) => {
    if (!losing(route.request())) return route.fallback();
    await route.fetch();
    await route.abort();
  });

test.beforeEach(({ page }) => page.clock.install());

test('acceptance 8: offline, holding Panic shows "call the concierge" and the dial button', async ({
  page,
  server,
  home,
  openApp,
  network,
}) => {
  await openApp(home.resident);
  await expect(shown(page, 'Gate remotes')).toBeVisible();
  await network.cut();
  await button(page, /^Panic/).click();
  await hold(page);
  await expect(shown(page, noConnection)).toBeVisible();
  await expect(dialButton(page)).toBeVisible();
  await expect(shown(page, sent)).toHaveCount(0);
  await expectAccessible(page);

  await test.step('the retries go on after the screen is left', async () => {
    await button(page, 'Back').click();
    await expect(button(page, /^Panic/)).toContainText(noConnection);
    await network.restore();
    await expect(shown(page, 'Panic alert sent')).toBeVisible();
    await expect(button(page, /^Panic/)).toContainText(sent);
    expect(await alarmsOf(home)).toHaveLength(1);
  });

  await test.step('an alarm that is closed unanswered does not just vanish', async () => {
    await advance(server, (await alarmsOf(home))[0], 'closed');
    await expect(shown(page, 'Panic alert closed')).toBeVisible();
  });
});

test('an alarm carries the place, says when nobody answers, follows the operator live, and outlives a restart', async ({
  page,
  context,
  server,
  home,
  openApp,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -23.5614, longitude: -46.6559 });
  await openApp(home.resident, links.panic);
  await expect(shown(page, `${home.unit.label} · ${home.condominium.name}`)).toBeVisible();
  await hold(page);
  await expect(shown(page, sent)).toBeVisible();
  await expect(dialButton(page)).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => alarmsOf(home)).toMatchObject([{ lat: -23.5614, lng: -46.6559 }]);
  const [alarm] = await alarmsOf(home);

  await page.clock.fastForward(30_000);
  await expect(shown(page, unanswered)).toBeVisible();
  await expect(shown(page, sent)).toHaveCount(0);
  const [call, trigger] = await Promise.all(
    [dialButton(page), button(page, 'Hold for 3 seconds')].map((each) => each.boundingBox()),
  );
  expect(call.y).toBeLessThan(trigger.y);
  await expectAccessible(page);

  await page.reload();
  await expect(shown(page, unanswered)).toBeVisible();
  await advance(server, alarm, 'acknowledged');
  await expect(shown(page, seen)).toBeVisible();
  await expect(dialButton(page)).toBeVisible();
  expect(await shown(page, 'An operator answered').count()).toBe(0);

  await test.step('a move made while the socket was down shows once it is back', async () => {
    for (const socket of server.app.websocketServer.clients) socket.terminate();
    await advance(server, alarm, 'closed');
    await expect(shown(page, 'Alert closed')).toBeVisible();
    await expect(dialButton(page)).toBeVisible();
  });
});

test('letting go early sends nothing; without location permission the alarm goes with no place', async ({
  page,
  home,
  openApp,
}) => {
  await openApp(home.resident, links.panic);
  await expect(shown(page, 'Allow location')).toBeVisible();
  await expectAccessible(page);
  await hold(page, 2_700);
  await hold(page, 2_700);
  await page.clock.fastForward(10_000);
  await expect(shown(page, 'Let go to cancel')).toBeVisible();
  expect(await alarmsOf(home)).toEqual([]);

  await hold(page);
  await expect(shown(page, sent)).toBeVisible();
  expect(await alarmsOf(home)).toMatchObject([{ lat: null, lng: null }]);
});

test('a receiver that never answers does not hold the alarm back, and holding is not required', async ({
  page,
  context,
  home,
  openApp,
}) => {
  await context.grantPermissions(['geolocation']);
  await page.addInitScript(() => (navigator.geolocation.watchPosition = () => {}));
  await openApp(home.resident, links.panic);
  await button(page, 'Send without holding').press('Enter');
  await button(page, 'Send alert').click();
  await expect(shown(page, sent)).toBeVisible();
  expect(await alarmsOf(home)).toMatchObject([{ lat: null }]);
});

test('a late fix goes with a retry, and a suspension during retries says "not sent" with the dial button', async ({
  page,
  context,
  home,
  openApp,
}) => {
  await context.grantPermissions(['geolocation']);
  await page.route(isAlarmCall, (route) => route.abort());
  await openApp(home.resident, links.panic);
  await hold(page);
  await expect(shown(page, noConnection)).toBeVisible();
  const placed = page.waitForRequest((request) => request.postData()?.includes('"lat":-23.5614'));
  await context.setGeolocation({ latitude: -23.5614, longitude: -46.6559 });
  await placed;

  await home.condominium.update({ status: 'suspended' });
  await page.unroute(isAlarmCall);
  await expect(shown(page, 'not enabled')).toBeVisible();
  await expect(shown(page, 'Alert not sent')).toBeVisible();
  await expect(shown(page, '(11) 3000-0000')).toBeVisible();
  await expect(dialButton(page)).toBeVisible();
  await expectAccessible(page);
});

test('a lost reply gives neither a second alarm nor a wait', async ({ page, home, openApp }) => {
  let tries = 0;
  await loseReplies(page, (request) => request.method() === 'POST' && ++tries === 1);
  await openApp(home.resident, links.panic);
  await hold(page);
  await expect(shown(page, sent)).toBeVisible();
  expect(await alarmsOf(home)).toHaveLength(1);
});

test('a second alarm within a minute shows the wait, beside the dial button', async ({
  page,
  server,
  home,
  openApp,
}) => {
  // The server's clock is ahead, so that the first alarm is new to the page however long it takes to load.
  server.clock.advance(hourMs);
  await ok(home.api.post('/panic'));
  server.clock.advance(18_000);
  await openApp(home.resident, links.panic);
  await expect(shown(page, sent)).toBeVisible();
  await hold(page);
  await expect(shown(page, /You can send another in (4[0-2]|[23]\d) s/)).toBeVisible();
  await expect(dialButton(page)).toBeVisible();

  server.clock.advance(42_000);
  await page.clock.fastForward(42_000);
  await expect(shown(page, 'You can send another now')).toBeVisible();
  await expect(shown(page, unanswered)).toBeVisible();
  await hold(page);
  await expect(shown(page, sent)).toBeVisible();
  const alarms = await alarmsOf(home);
  expect(alarms).toHaveLength(2);

  await test.step('the acknowledgement takes the place of the wait', async () => {
    await hold(page);
    await expect(shown(page, 'You have just sent an alert')).toBeVisible();
    await advance(server, alarms[0], 'acknowledged');
    await expect(shown(page, seen)).toBeVisible();
    await expect(shown(page, 'You have just sent an alert')).toHaveCount(0);
  });

  await test.step('Home lets go of an alarm that is never closed', async () => {
    await button(page, 'Back').click();
    await expect(button(page, /^Panic/)).toContainText(seen);
    await page.clock.fastForward(8 * hourMs);
    await expect(button(page, /^Panic/)).toContainText('Call the operator for help');
  });
});

test('after 60 seconds of failure it says that the alarm was not sent, also after a restart', async ({
  page,
  home,
  openApp,
  network,
}) => {
  await openApp(home.resident, links.panic);
  await expectSaved(page, home.unit.label);
  await network.cut();
  await hold(page);
  await expect(shown(page, noConnection)).toBeVisible();
  await page.clock.fastForward(35_000);
  await page.waitForEvent(
    'requestfailed',
    (request) => request.method() === 'POST' && request.url().endsWith('/panic'),
  );
  await expect(shown(page, noConnection)).toBeVisible();
  await page.clock.fastForward(25_000);
  await expect(shown(page, 'Alert not sent')).toBeVisible();
  await expect(dialButton(page)).toBeVisible();

  await network.restore();
  await page.reload();
  await expect(shown(page, 'Alert not sent')).toBeVisible();
  expect(await alarmsOf(home)).toEqual([]);
  await hold(page);
  await expect(shown(page, sent)).toBeVisible();
});

test('holding again after a minute of lost replies does not double the alarm', async ({
  page,
  server,
  home,
  openApp,
}) => {
  let heldAgain = false;
  let losing = true;
  // Replies return with the second press's own. Any sooner, and the list of alarms would show that the first was sent.
  await loseReplies(page, (request) => (losing &&= !(heldAgain && request.method() === 'POST')));
  await openApp(home.resident, links.panic);
  await hold(page);
  await expect(shown(page, noConnection)).toBeVisible();
  server.clock.advance(61_000);
  await page.clock.fastForward(61_000);
  await expect(shown(page, 'Alert not sent')).toBeVisible();
  heldAgain = true;
  await hold(page);
  await expect(shown(page, sent)).toBeVisible();
  expect(await alarmsOf(home)).toHaveLength(1);
});

test('an alarm that closing the app interrupted is sent when it opens again', async ({
  page,
  home,
  openApp,
}) => {
  await page.route(isAlarmCall, (route) => route.abort());
  await openApp(home.resident, links.panic);
  await hold(page);
  await expect(shown(page, noConnection)).toBeVisible();
  await page.goto('/health');
  await page.unroute(isAlarmCall);
  await page.goto('/app/');
  await expect(button(page, /^Panic/)).toContainText(sent);
  expect(await alarmsOf(home)).toHaveLength(1);
});

test('an attempt that failed stays "not sent" over an earlier acknowledgement, until it is dismissed', async ({
  page,
  server,
  home,
  openApp,
  network,
}) => {
  await advance(server, await ok(home.api.post('/panic')), 'acknowledged');
  await openApp(home.resident, links.panic);
  await expect(shown(page, seen)).toBeVisible();
  await network.cut();
  await hold(page);
  await expect(shown(page, noConnection)).toBeVisible();
  await page.clock.fastForward(65_000);
  await expect(shown(page, 'Alert not sent')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Panic/)).toContainText('Alert not sent');
  await expect(dialButton(page)).toBeVisible();
  await expectAccessible(page);

  await network.restore();
  await page.goto('/app/panic');
  await expect(shown(page, 'Alert not sent')).toBeVisible();
  await button(page, 'Dismiss').click();
  await expect(shown(page, seen)).toBeVisible();
  await page.reload();
  await expect(shown(page, seen)).toBeVisible();

  await test.step('dismissing it on Home does not pass the earlier answer off as news', async () => {
    await network.cut();
    await hold(page);
    await expect(shown(page, noConnection)).toBeVisible();
    await page.clock.fastForward(65_000);
    await button(page, 'Back').click();
    await button(page.getByRole('alert'), 'Dismiss').click();
    await expect(button(page, /^Panic/)).toContainText(seen);
    await page.clock.runFor(500);
    expect(await page.getByText('An operator answered').count()).toBe(0);
  });
});

test('taking the first of two alarms answers both, and closing the second ends nothing', async ({
  page,
  server,
  home,
  openApp,
}) => {
  server.clock.advance(-120_000);
  const first = await ok(home.api.post('/panic'));
  server.clock.advance(60_000);
  const second = await ok(home.api.post('/panic'));
  server.clock.release();
  await openApp(home.resident, links.panic);
  await expect(shown(page, unanswered)).toBeVisible();
  await advance(server, first, 'acknowledged');
  await expect(shown(page, seen)).toBeVisible();
  await advance(server, second, 'closed');
  await expectSaved(page, '"status":"closed"');
  await expect(shown(page, seen)).toBeVisible();
  await advance(server, first, 'closed');
  await expect(shown(page, 'Alert closed')).toBeVisible();
});

test('cut off after sending, the app says that it cannot tell whether anyone has answered', async ({
  page,
  server,
  home,
  openApp,
  network,
}) => {
  await openApp(home.resident, links.panic);
  await hold(page);
  await expect(shown(page, sent)).toBeVisible();
  await network.cut();
  await advance(server, (await alarmsOf(home))[0], 'acknowledged');
  await page.clock.fastForward(35_000);
  await expect(shown(page, 'Cannot tell whether anyone has answered')).toBeVisible();
  await expect(shown(page, 'nobody has taken it')).toHaveCount(0);
  await expect(dialButton(page)).toBeVisible();
  await network.restore();
  await expect(shown(page, seen)).toBeVisible();
});

test('an alarm that nobody answers is told in the inbox and in another unit', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const beach = await server.addUnit(home.condominium, { label: 'Casa 7' });
  const { name, document, email } = home.resident;
  await server.addResident(beach, { name, document, email });
  await openApp(home.resident, links.panic);
  await hold(page);
  await expect(shown(page, sent)).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Inbox').click();
  await page.clock.fastForward(30_000);
  const notice = page.getByRole('alert').filter({ hasText: unanswered });
  await expect(dialButton(notice)).toBeVisible();

  await tab(page, 'Home').click();
  await button(page, 'Switch unit').click();
  await page.getByRole('radio', { name: /Casa 7/ }).click();
  await expect(page.getByRole('heading', { name: 'Casa 7' })).toBeVisible();
  await expect(notice).toContainText(home.unit.label);
  await advance(server, (await alarmsOf(home))[0], 'acknowledged');
  await expect(shown(page, 'An operator answered')).toBeVisible();
  await expect(notice).toHaveCount(0);
});

test('a first fix that comes after the alarm was sent reaches it', async ({
  page,
  context,
  home,
  openApp,
}) => {
  await context.grantPermissions(['geolocation']);
  await openApp(home.resident, links.panic);
  await hold(page);
  await expect.poll(() => alarmsOf(home)).toMatchObject([{ lat: null }]);
  await page.clock.fastForward(4_000);
  await context.setGeolocation({ latitude: -23.5614, longitude: -46.6559 });
  await expect.poll(() => alarmsOf(home)).toMatchObject([{ lat: -23.5614, lng: -46.6559 }]);
});

test('a couple who share a phone see each alert once, and Panic names whose phone it is', async ({
  page,
  server,
  openApp,
}) => {
  const phone = '11 98765-7020';
  const home = await server.addHome({ resident: { phone, email: null } });
  await server.addResident(home.unit, { name: 'Bruno Lima', document: '55566677788', phone, email: null });
  await server.put('packages', { unit_id: home.unit.id });
  await openApp({ id: home.resident.id, token: await server.signIn(phone) });
  await expect(shown(page, `Ana Ribeiro · ${home.condominium.name}`)).toBeVisible();
  await expect(button(page, /A package arrived/)).toHaveCount(1);
  await tab(page, 'Inbox').click();
  await expect(button(page, 'Mark all as read')).toBeVisible();
  await expect(tab(page, 'Inbox')).toHaveAccessibleName('Inbox, 1 unread');
  await expect(button(page, 'Switch')).toHaveCount(0);
  await tab(page, 'Home').click();
  await button(page, /^Panic/).click();
  await expect(shown(page, `Ana Ribeiro needs help at ${home.unit.label}`)).toBeVisible();
});
