import { links } from '@concierge/rules';
import { picture } from '@concierge/server/testing';
import { newPerson, newPhone } from '@concierge/server/testing/signIns.ts';
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { button, expect, expectAccessible, field, ok, shown, tab, test } from './harness/index.ts';

const stored = async ({ api }) => (await ok(api.get('/me'))).residents[0];

test('Save changes the name, and a new phone and e-mail each after its code', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const email = `new.${home.resident.email}`;
  await openApp(home.resident, links.profile);
  await expect(shown(page, '123.456.789-00')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(3);
  await expectAccessible(page);

  await field(page, 'Name').fill('Ana Souza');
  await field(page, 'Phone').fill('11 98765 0101');
  await field(page, 'E-mail').fill(email.toUpperCase());
  await button(page, 'Save').click();
  await expect(shown(page, 'sent to (11) 98765-0101')).toBeVisible();
  await expectAccessible(page);
  expect(await stored(home)).toMatchObject({ phone: null, email: home.resident.email });

  const code = server.lastCode('+5511987650101');
  await field(page, 'Code').fill(code === '000000' ? '000001' : '000000');
  await expect(shown(page, 'Wrong code')).toBeVisible();
  await field(page, 'Code').fill(code);
  await expect(shown(page, `sent to ${email}`)).toBeVisible();
  await expect(shown(page, `signed in with ${home.resident.email} will be signed out`)).toBeVisible();
  await field(page, 'Code').fill(server.lastCode(email));
  await expect(shown(page, 'Profile saved')).toBeVisible();
  await expect(field(page, 'Phone')).toHaveValue('(11) 98765-0101');
  expect(await stored(home)).toMatchObject({ name: 'Ana Souza', phone: '+5511987650101', email });

  await page.reload();
  await expect(field(page, 'E-mail')).toHaveValue(email);
});

test('a bad or unconfirmed contact is explained beside its field, and what was typed stays', async ({
  page,
  home,
  openApp,
}) => {
  await openApp(home.resident, links.profile);
  await field(page, 'E-mail').fill('');
  await button(page, 'Save').click();
  await expect(shown(page, 'Use an e-mail such as')).toBeVisible();

  await field(page, 'E-mail').fill('mistyped@example.com');
  await button(page, 'Save').click();
  await button(page, 'Close').click();
  await expect(shown(page, 'Not changed yet')).toBeVisible();
  expect(await stored(home)).toMatchObject({ email: home.resident.email });

  await home.resident.update({ name: 'Ana R. Lima' });
  await expect(field(page, 'Name')).toHaveValue('Ana R. Lima');
  await expect(field(page, 'E-mail')).toHaveValue('mistyped@example.com');
});

test('a picture over the limit is scaled down and saved, and a file that is no picture is explained', async ({
  page,
  home,
  openApp,
}) => {
  // From disk, because a large buffer reaches the page slowly, as text.
  const file = test.info().outputPath('photo.png');
  const choose = async (source, content) => {
    await writeFile(file, content);
    const chooser = page.waitForEvent('filechooser');
    await button(page, source).click();
    await (await chooser).setFiles(file);
  };
  await openApp(home.resident, links.profile);
  await choose('Camera', Buffer.from('not a picture'));
  await expect(shown(page, 'That file is not a photo')).toBeVisible();

  const large = await picture(3200, 2400).png({ compressionLevel: 0 }).toBuffer();
  await choose('Gallery', large);
  await expect(shown(page, 'Photo saved')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your photo' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
  await expectAccessible(page);
  const saved = await ok(home.api.get((await stored(home)).photo_url));
  expect(await sharp(saved).metadata()).toMatchObject({ format: 'jpeg', height: 1200 });
});

test('only the changed field is sent, after someone else has corrected another', async ({
  page,
  server,
  home,
  openApp,
}) => {
  // With a dead socket, the form still holds the old name.
  await page.routeWebSocket(/\/ws/, () => {});
  await openApp(home.resident, links.profile);
  await expect(shown(page, 'These switches are for Bloco B 304, Residencial Aurora.')).toBeVisible();
  await home.resident.update({ name: 'Ana R. Lima' });

  const phone = newPhone();
  await field(page, 'Phone').fill(phone);
  await button(page, 'Save').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(server.lastCode(phone));
  await expect(shown(page, 'Profile saved')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Ana R. Lima');
  expect(await stored(home)).toMatchObject({ name: 'Ana R. Lima', phone });
});

test('a phone change whose reply is lost is found out, at once or when the connection returns', async ({
  page,
  server,
  home,
  openApp,
  network,
}) => {
  async function changeLosingReply(afterwards) {
    const phone = newPhone();
    const loseReply = async (route) => {
      await route.fetch();
      await afterwards();
      await route.abort();
    };
    await page.route('**/me/contact/verify', loseReply, { times: 1 });
    await field(page, 'Phone').fill(phone);
    await button(page, 'Save').click();
    await field(page, 'Code').waitFor();
    await field(page, 'Code').fill(server.lastCode(phone));
    await expect.poll(async () => (await stored(home)).phone).toBe(phone);
    return phone;
  }
  await openApp(home.resident, links.profile);
  await changeLosingReply(() => {});
  await expect(shown(page, 'Profile saved')).toBeVisible();
  await page.reload();

  const phone = await changeLosingReply(network.cut);
  await expect(page.getByRole('dialog').getByText('offline')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Not changed yet')).toHaveCount(0);
  await network.restore();
  await button(page, 'Save').click();
  await expect(shown(page, 'Profile saved')).toBeVisible();
  expect(server.sent.filter(({ to }) => to === phone)).toHaveLength(1);
});

test("someone else's phone is refused beside its field, and a code that comes late waits for Profile", async ({
  page,
  server,
  home,
  openApp,
}) => {
  const { phone } = await server.addResident(await server.addUnit(home.condominium), newPerson());
  const left = Promise.withResolvers();
  await page.route('**/me/contact/code', (route) => left.promise.then(() => route.continue()));
  await openApp(home.resident, links.profile);
  await field(page, 'Phone').fill(phone);
  await button(page, 'Save').click();
  await tab(page, 'Home').click();
  left.resolve();
  await page.waitForResponse('**/me/contact/code');
  await tab(page, 'Inbox').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await tab(page, 'Profile').click();
  await field(page, 'Code').fill(server.lastCode(phone));
  await expect(shown(page, 'Someone else already signs in with this')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await stored(home)).toMatchObject({ phone: null });
});

test('other devices are signed out from Profile', async ({ page, server, home, openApp, secondDevice }) => {
  await openApp({ ...home.resident, token: await server.signIn(home.resident.email) }, '/', secondDevice);
  await expect(secondDevice.getByRole('heading', { name: home.unit.label })).toBeVisible();
  await openApp(home.resident, links.profile);
  await server.addResident(home.unit, newPerson({ name: 'Bruno Lima', email: home.resident.email }));
  await button(page, 'Sign out other devices').click();
  await expect(page.getByRole('dialog')).toContainText(/Bruno Lima shares a sign-in[^]*SIM blocked/);
  await button(page.getByRole('dialog'), 'Sign them out').click();
  await expect(shown(page, 'Other devices signed out')).toBeVisible();
  await expect(field(secondDevice, 'E-mail or phone')).toBeVisible();
  await ok(home.api.get('/me'));
});

test('Profile names who else sees the unit, and follows the office', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const forgotten = await server.addResident(home.unit, newPerson({ name: 'Otávio Reis' }));
  await openApp(home.resident, links.profile);
  await expect(shown(page, 'Who else sees Bloco B 304')).toBeVisible();
  await expect(shown(page, 'Otávio Reis')).toBeVisible();
  await expectAccessible(page);
  await forgotten.update({ moved_out: true });
  await expect(shown(page, 'No other resident')).toBeVisible();
});

test('Profile promises a battery SMS to a mobile, and none to a landline', async ({
  page,
  server,
  openApp,
}) => {
  const { resident } = await server.addHome({ resident: { phone: newPhone() } });
  // A server with no mail sender, for a resident who signed in while it had one.
  await page.route('**/battery-messages', (route) => route.fulfill({ json: { channels: ['sms'] } }));
  await openApp(resident, links.profile);
  await expect(shown(page, 'also texted to')).toBeVisible();
  await resident.update({ phone: '(11) 3000-0101' });
  await expect(field(page, 'Phone')).toHaveValue('(11) 3000-0101');
  await expect(page.getByText('also texted to')).toHaveCount(0);
});
