import { links } from '@concierge/rules';
import {
  button,
  expect,
  expectAccessible,
  expectSaved,
  field,
  ok,
  shown,
  tab,
  test,
} from './harness/index.ts';

import { newPerson, newPhone } from '@concierge/server/testing/signIns.ts';

const notEnabled = 'Your condominium is not enabled for this service';

async function signIn(page, server, email) {
  await page.goto('/');
  await page.getByLabel('E-mail or phone').fill(email.toUpperCase());
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(server.lastCode(email));
}

test('acceptance 1: a suspended condominium gets the not-enabled screen, and no way to Home', async ({
  page,
  home,
  openApp,
}) => {
  await home.condominium.update({ status: 'suspended' });
  await openApp(home.resident);
  await expect(shown(page, notEnabled)).toBeVisible();
  await expectAccessible(page);

  for (const link of [links.home, links.remotes]) {
    await page.goto(`/app${link}`);
    await expect(shown(page, notEnabled)).toBeVisible();
    await expect(page.getByText(home.unit.label)).toHaveCount(0);
    await expect(page.getByRole('tab')).toHaveCount(0);
  }

  await button(page, 'Sign out').click();
  await expect(page.getByLabel('E-mail or phone')).toBeVisible();
});

test('a suspension in mid-use blocks the app, and lifting it lets the resident back with no tap', async ({
  page,
  home,
  openApp,
}) => {
  // With a dead socket, only the next request can tell.
  await page.routeWebSocket(/\/ws/, () => {});
  await openApp(home.resident);
  await expect(shown(page, 'Gate remotes')).toBeVisible();

  await page.route(
    ({ pathname }) => pathname === '/vehicles',
    async (route) => {
      await home.condominium.update({ status: 'suspended' });
      await route.continue();
    },
    { times: 1 },
  );
  await button(page, 'Vehicles').click();
  await expect(shown(page, notEnabled)).toBeVisible();

  await home.condominium.update({ status: 'active' });
  await tab(page, 'Home').click();
  await expect(page.getByRole('heading', { name: home.unit.label })).toBeVisible();
});

test('signs in with a code, and signing out revokes the token and wipes the device', async ({
  page,
  server,
  home,
}) => {
  await server.addRemote(home.unit, { serial: 'RC-WIPED' });
  await signIn(page, server, home.resident.email);
  await expect(page.getByRole('heading', { name: home.unit.label })).toBeVisible();
  await expectSaved(page, 'RC-WIPED');
  const { token } = await page.evaluate(() => JSON.parse(localStorage['concierge.session']));

  await tab(page, 'Profile').click();
  await button(page, /^Sign out$/).click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByLabel('E-mail or phone')).toBeVisible();
  await expect.poll(async () => (await server.callerFor(token).get('/me')).status).toBe(401);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a sign-out made offline revokes the token once the connection returns', async ({
  page,
  home,
  openApp,
  network,
}) => {
  await openApp(home.resident, links.profile);
  await button(page, /^Sign out$/).click();
  await network.cut();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(shown(page, 'You are offline')).toBeVisible();
  await ok(home.api.get('/me'));

  await network.restore();
  await expect.poll(async () => (await home.api.get('/me')).status).toBe(401);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a token revoked elsewhere leads back to sign-in, with nothing left on the device', async ({
  page,
  home,
  openApp,
}) => {
  await openApp(home.resident);
  await expectSaved(page, home.unit.label);
  await ok(home.api.post('/auth/sign-out'));
  await expect(page.getByLabel('E-mail or phone')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('two units: the picker comes first, and each unit keeps its own saved lists', async ({
  page,
  server,
  home,
  network,
}) => {
  const beach = await server.addUnit(home.condominium, { label: 'Casa 7' });
  await server.addResident(beach, { email: home.resident.email });
  await server.addRemote(home.unit, { label: 'City car' });
  await server.addRemote(beach, { label: 'Beach buggy' });
  const switchTo = async (label) => {
    await button(page, 'Back').click();
    await button(page, 'Switch unit').click();
    await page.getByRole('radio', { name: label }).click();
    await button(page, 'Gate remotes').click();
  };

  await signIn(page, server, home.resident.email);
  await expect(shown(page, 'Choose a unit')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Casa 7').click();
  await button(page, 'Gate remotes').click();
  await expect(shown(page, 'Beach buggy')).toBeVisible();
  await expectSaved(page, 'Beach buggy');

  await network.cut();
  await switchTo(home.unit.label);
  await expect(shown(page, 'This needs a connection')).toBeVisible();
  await expect(page.getByText('Beach buggy')).toHaveCount(0);

  await switchTo('Casa 7');
  await expect(shown(page, 'Beach buggy')).toBeVisible();
  await expect(page.getByText('City car')).toHaveCount(0);
});

test('a first start with no connection says so, and goes on by itself when it returns', async ({
  page,
  home,
  openApp,
  network,
}) => {
  await network.cut();
  await openApp(home.resident);
  await expect(shown(page, 'Could not reach the concierge')).toBeVisible();
  await network.restore();
  await expect(page.getByRole('heading', { name: home.unit.label })).toBeVisible();
});

test('someone who is yet to move in is told when their alerts and remotes start', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const notice = 'Alerts, remotes and history start on 20 January 2099, your move-in day.';
  await server.addRemote(home.unit);
  await openApp(await server.addResident(home.unit, { moved_in_on: '2099-01-20' }));
  await expect(shown(page, notice)).toBeVisible();
  await button(page, /Gate remotes/).click();
  await expect(page.getByRole('heading', { name: 'No remotes yet' })).toBeVisible();
  await expect(shown(page, notice)).toBeVisible();
  await tab(page, 'Inbox').click();
  await expect(page.getByRole('heading', { name: 'No alerts yet' })).toBeVisible();
  await expect(shown(page, notice)).toBeVisible();
});

test('when one of a couple leaves their shared phone, the device asks before it becomes the other', async ({
  page,
  server,
  openApp,
}) => {
  const { resident: ana, unit } = await server.addHome({ resident: newPerson() });
  const bruno = await server.addResident(unit, newPerson({ name: 'Bruno Ribeiro', phone: ana.phone }));
  await openApp({ token: bruno.token, id: ana.id });
  await expect(page.getByRole('heading', { name: unit.label })).toBeVisible();

  await ana.update({ phone: newPhone() });
  await expect(shown(page, 'Who is using this device?')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Who is using this device?')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, /Bruno Ribeiro/).click();
  await tab(page, 'Profile').click();
  await expect(field(page, 'Name')).toHaveValue('Bruno Ribeiro');
});

test("sign-in gives the server's own reason when a code cannot be sent", async ({ page, server }) => {
  const { senders } = server.context;
  const { sms } = senders;
  senders.sms = () => Promise.reject(new Error('refused'));
  try {
    await page.goto('/');
    await field(page, 'E-mail or phone').fill(newPhone());
    await button(page, 'Send code').click();
    await expect(shown(page, 'The code could not be sent')).toBeVisible();
    await expect(page.getByRole('link', { name: 'Privacy policy' })).toHaveCount(0);
  } finally {
    senders.sms = sms;
  }
});

test('sign-in and Profile link to the privacy policy', async ({ page, server, home, openApp }) => {
  server.context.privacyUrl = 'https://example.com/privacidade';
  const opened = [];
  await page.exposeFunction('open', (url) => opened.push(url));
  try {
    await page.goto('/');
    await page.getByRole('link', { name: 'Privacy policy' }).click();
    await expectAccessible(page);
    await openApp(home.resident, links.profile);
    await page.getByRole('link', { name: 'Privacy policy' }).click();
    await expect.poll(() => opened).toEqual(Array(2).fill(server.context.privacyUrl));
  } finally {
    server.context.privacyUrl = undefined;
  }
});
