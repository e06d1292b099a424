import { dayMs, links, minuteMs } from '@concierge/rules';
import { allItems } from '@concierge/server/testing';
import {
  button,
  expect,
  expectAccessible,
  expectSaved,
  field,
  holdNextWrite,
  loseNextReply,
  ok,
  shown,
  tab,
} from './harness/index.ts';
import { alerts, test } from './harness/remotes.ts';

const unreadOf = async ({ api }) => (await ok(api.get('/alerts'))).unread_count;
const oneLow = 'Gate remotes1 with a low battery';
const changedButton = (page) => button(page, 'I changed the battery');
const isCutOff = (card) =>
  card.evaluate((whole) =>
    [...whole.querySelectorAll('*')].some(
      (part) => part.clientHeight > 0 && part.scrollHeight > part.clientHeight + 2,
    ),
  );

test('a low remote leads with what to do, and "I changed the battery" settles it for the household', async ({
  page,
  secondDevice,
  server,
  home,
  openApp,
  report,
}) => {
  const partner = await server.addResident(home.unit, { name: 'Bruno Lima', document: '55566677788' });
  const remote = await server.addRemote(home.unit, { label: 'Car', battery_type: 'CR2032' });
  await report(remote, 15);
  await openApp(partner, links.inbox, secondDevice);
  await expect(tab(secondDevice, 'Inbox')).toHaveAccessibleName('Inbox, 1 unread');
  await openApp(home.resident);
  await alerts(page).click();
  await expect(page.getByRole('main')).toContainText(
    /Buy a battery: CR2032.*Open the remote.*Press it at the gate.*I changed.*Call the concierge.*I lost.*Last 90 days.*Last alert/,
  );
  await expect(changedButton(page)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await changedButton(page).click();
  await expect(shown(page, 'The gate has yet to confirm it')).toBeInViewport();
  await expect(changedButton(page)).toHaveCount(0);
  await expect(button(secondDevice, /^Settled/)).toBeVisible();
  await expect(tab(secondDevice, 'Inbox')).toHaveAccessibleName('Inbox');
  await button(page, 'Back').click();
  await expect(button(page, /Car/)).toHaveText([/CarBattery changedPress it at the gate/]);

  await test.step('a low reading makes it stand again', async () => {
    server.clock.advance(3_600_000);
    await report(remote, 14);
    await expect(alerts(page)).toHaveText([/Car:\s14%/]);
    await expect(tab(page, 'Inbox')).toHaveAccessibleName('Inbox, 1 unread');
    await expect(alerts(secondDevice)).toContainText(/was at 14%.*Since .*\d\d:\d\d$/);
  });
});

test('"I changed the battery" says when it failed, and shows as done when only its reply was lost', async ({
  page,
  server,
  home,
  openApp,
  report,
}) => {
  const remote = await server.addRemote(home.unit);
  await report(remote, 15);
  await openApp(home.resident, links.remote(remote.id));
  await expect(shown(page, 'Its code is printed on the old one')).toBeVisible();
  const path = `/remotes/${remote.id}/battery-changed`;
  const write = await holdNextWrite(page, path);
  await changedButton(page).click();
  await write.fail();
  await expect(shown(page, 'The service is unavailable.')).toBeVisible();
  await loseNextReply(page, path);
  await changedButton(page).click();
  await expect(shown(page, 'The gate has yet to confirm it')).toBeVisible();
});

test('"I lost this remote" sends a request, and retiring the remote ends its warning', async ({
  page,
  server,
  home,
  openApp,
  report,
}) => {
  const remote = await server.addRemote(home.unit, { label: 'Pai & mãe #2 +50%' });
  await report(remote, 15);
  await openApp(home.resident);
  await alerts(page).click();
  await button(page, 'I lost this remote').click();
  await expect(field(page, 'Subject')).toHaveValue('Lost gate remote');
  await button(page, /^Send/).click();
  await expect
    .poll(() => allItems(home.api, '/occurrences'))
    .toMatchObject([
      { type: 'request', body: expect.stringContaining(`“Pai & mãe #2 +50%” (${remote.serial})`) },
    ]);
  await remote.update({ retired: true });
  await expect(shown(page, 'No longer in use')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /remote/i)).toHaveText(['Gate remotes']);
});

test("opening a remote from the list marks its alert read, and no other remote's", async ({
  page,
  home,
  openApp,
  runLow,
}) => {
  await runLow('Car');
  await runLow('Van');
  await openApp(home.resident, links.remotes);
  await expect(tab(page, 'Inbox')).toHaveAccessibleName('Inbox, 2 unread');
  await button(page, /^Car/).click();
  await expect(tab(page, 'Inbox')).toHaveAccessibleName('Inbox, 1 unread');
  await expect.poll(() => unreadOf(home)).toBe(1);
});

test('after 19% and then 21%, nothing calls the battery good', async ({
  page,
  server,
  home,
  openApp,
  report,
}) => {
  const remote = await server.addRemote(home.unit, { label: 'Car' });
  await report(remote, 19);
  await report(remote, 21);
  await openApp(home.resident);
  await expect(button(page, /remote/i)).toHaveText([oneLow, 'Car: 21%Replace the battery']);
  await alerts(page).click();
  await expect(shown(page, 'Battery still weak')).toBeVisible();
  await changedButton(page).click();
  await expect(shown(page, 'The gate has yet to confirm it')).toBeVisible();
});

test('Home says one thing about a remote that fell silent with its alert unread', async ({
  page,
  server,
  home,
  openApp,
  report,
}) => {
  const remote = await server.addRemote(home.unit, { label: 'Car' });
  server.clock.advance(-20 * dayMs);
  await report(remote, 19);
  server.clock.advance(10 * minuteMs);
  await report(remote, 21);
  server.clock.release();
  await openApp(home.resident);
  await expect(button(page, /remote|Car/i)).toHaveText([oneLow, /“Car”.*was at 19%/]);
});

test('Home says when the remotes could not load, and still shows their alert', async ({
  page,
  home,
  openApp,
  runLow,
}) => {
  await runLow('Car');
  const isList = ({ pathname }) => pathname === '/remotes';
  await page.route(isList, (route) => route.fulfill({ status: 500 }));
  await openApp(home.resident);
  await expect(button(page, /remote/i)).toHaveText([/Could not load/, /“Car”.*15%/]);
  await page.unroute(isList);
  await expect(button(page, /remote/i)).toHaveText([oneLow, /Car:\s15%/]);
});

test("on the smallest phone Home cuts off no warning, and names another condominium's unit of the same label", async ({
  page,
  server,
  home,
  openApp,
}) => {
  const { email } = home.resident;
  const beach = await server.addHome({
    condominium: { name: 'Praia Azul' },
    unit: { label: home.unit.label },
    resident: { email },
  });
  for (const { unit, condominium } of [home, beach]) {
    const { serial } = await server.addRemote(unit, {
      label: 'Carro da vovó Sebastiana',
      battery_type: 'CR2032',
    });
    await ok(server.reportBattery(condominium, [{ serial, battery_pct: 15 }]));
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(home.resident);
  const elsewhere = `${home.unit.label} · Praia Azul`;
  await expect(alerts(page)).toContainText([elsewhere, '15%Replace the battery (CR2032)']);
  for (const card of await alerts(page).all()) expect(await isCutOff(card)).toBe(false);
  await tab(page, 'Inbox').click();
  await expect(shown(page, `1 unread alert in ${elsewhere}`)).toBeVisible();
});

test('"See all" opens the inbox at its top', async ({ page, home, openApp, runLow }) => {
  for (let count = 0; count < 15; count++) await runLow(`Remote ${count}`);
  await openApp(home.resident, links.inbox);
  await alerts(page).first().hover();
  await page.mouse.wheel(0, 1_000);
  await expect(button(page, 'Mark all as read')).not.toBeInViewport();
  await tab(page, 'Home').click();
  await button(page, 'See all').click();
  await expect(button(page, 'Mark all as read')).toBeInViewport();
  await expect(button(page, /“Remote 14”/)).toBeInViewport();
});

test('Profile tells a resident with only a landline that no message can reach them', async ({
  page,
  server,
  openApp,
}) => {
  const { resident } = await server.addHome({ resident: { phone: '11 3456-7890' } });
  // Only a sign-in from before landlines were refused can be in this state, so the reply is given no e-mail.
  await page.route(
    ({ pathname }) => pathname === '/me',
    async (route) => {
      const account = await (await route.fetch()).json();
      await route.fulfill({ json: { ...account, residents: [{ ...account.residents[0], email: null }] } });
    },
  );
  await openApp(resident, links.profile);
  await expect(page.getByRole('switch', { name: /^Low remote battery/ })).toContainText(
    'No message can reach you',
  );
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test("another unit's alert opens offline on its level", async ({
  page,
  server,
  home,
  openApp,
  network,
  runLow,
}) => {
  const beach = await server.addUnit(home.condominium, { label: 'Casa 7' });
  const atBeach = await server.addResident(beach, { email: home.resident.email });
  await openApp(home.resident);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain(`announced.${atBeach.id}`);
  await runLow('Buggy', beach);
  await expect(alerts(page)).toBeVisible();
  await expectSaved(page, '"history"');
  await network.cut();
  await alerts(page).click();
  await expect(page.getByRole('img', { name: 'Battery level: 15%' })).toBeVisible();
  await expect(shown(page, 'Swap the battery')).toBeVisible();
  await expect(changedButton(page)).toBeDisabled();
});
