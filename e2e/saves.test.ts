import { links } from '@concierge/rules';
import {
  button,
  expect,
  expectAccessible,
  field,
  holdNextWrite,
  ok,
  shown,
  tab,
  test,
} from './harness/index.ts';
import {
  description,
  openGallery,
  photos,
  pickFiles,
  picture,
  writeComplaint,
} from './harness/occurrences.ts';

const filed = async ({ api }) => (await ok(api.get('/occurrences'))).items;
const broken = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('broken') };
const send = (page) => button(page, /^Send$/);
const failureBanner = (page) => shown(page, /^New occurrence: saving did not finish/);

async function sendAndGoBack(page) {
  const save = await holdNextWrite(page, '/occurrences');
  await send(page).click();
  await expect(send(page)).toHaveAttribute('aria-busy', 'true');
  await expect(field(page, 'Subject')).not.toBeEditable();
  await expect(page.getByLabel('Type')).toBeDisabled();
  await expect(button(page, 'Gallery')).toBeDisabled();
  await button(page, 'Back').click();
  return save;
}

test('Send waits for photos that are on their way, and stops when one cannot be read', async ({
  page,
  home,
  openApp,
}) => {
  await openApp(home.resident, links.newOccurrence);
  await writeComplaint(page);
  let pick = await openGallery(page);
  await send(page).click();
  await pick([picture(70), broken]);
  await expect(shown(page, 'Not sent yet: a photo could not be read.')).toBeVisible();
  expect(await filed(home)).toEqual([]);

  pick = await openGallery(page);
  await send(page).click();
  await expect(shown(page, 'Preparing photos…')).toBeVisible();
  await pick([picture(80), picture(90)]);
  await expect(shown(page, 'Occurrence sent')).toBeVisible();
  expect((await filed(home)).map((occurrence) => occurrence.photos.length)).toEqual([3]);
});

test('a warning about a photo is in view on the smallest phone', async ({ page, home, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(home.resident, links.newOccurrence);
  await pickFiles(page, [picture(70), broken]);
  await expect(shown(page, 'One file was left out')).toBeInViewport({ ratio: 1 });
});

test("a save that fails after Back gives the server's reason, and its draft and banner outlast a restart", async ({
  page,
  home,
  openApp,
}) => {
  await openApp(home.resident, links.newOccurrence);
  await writeComplaint(page);
  await pickFiles(page, [picture(70)]);
  await (await sendAndGoBack(page)).fail();
  await expect(failureBanner(page)).toContainText('Your draft is kept.');
  await expectAccessible(page);
  await button(page, /^Open$/).click();
  await expect(shown(page, 'The service is unavailable.')).toBeVisible();
  await expect(field(page, 'Description')).toHaveValue(description);
  await expect(photos(page).locator('img')).toHaveJSProperty('naturalWidth', 70);
  await expect(failureBanner(page)).toHaveCount(0);

  // Nothing was typed this time, so Back asks no question.
  await button(page, 'Back').click();
  await expect(failureBanner(page)).toBeVisible();
  await openApp(home.resident);
  await expect(failureBanner(page)).toBeVisible();
  await button(page, /^Open$/).click();
  await expect(shown(page, 'Your draft is back.')).toBeVisible();
  await send(page).click();
  await expect(shown(page, 'Photo 1 is no longer on this device.')).toBeVisible();
  await button(page, 'Remove photo 1').click();
  await send(page).click();
  await expect(shown(page, 'Occurrence sent')).toBeVisible();
  expect(await filed(home)).toMatchObject([{ type: 'complaint', body: description }]);
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('draft');
});

test('a save that ends after Back leaves Panic alone, and a form opened meanwhile waits for it', async ({
  page,
  home,
  openApp,
}) => {
  const panicTitle = page.getByRole('heading', { name: 'Panic', level: 1 });
  await openApp(home.resident, links.newOccurrence);
  await writeComplaint(page);
  let save = await sendAndGoBack(page);
  await button(page, 'Panic').click();
  await save.pass();
  await expect(shown(page, 'Occurrence sent')).toBeVisible();
  await expect(panicTitle).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Occurrences').click();
  await button(page, 'New occurrence').click();
  await writeComplaint(page);
  save = await sendAndGoBack(page);
  await button(page, 'New occurrence').click();
  await expect(field(page, 'Description')).toHaveValue(description);
  await expect(send(page)).toHaveAttribute('aria-busy', 'true');
  await tab(page, 'Inbox').click();
  await save.pass();
  await expect.poll(() => filed(home)).toHaveLength(2);
  await expect(page.getByRole('heading', { name: 'Inbox', level: 1 })).toBeVisible();
  await tab(page, 'Home').click();
  await expect(button(page, /Leak in the garage/)).toHaveCount(2);
});

test('a draft belongs to its unit, and goes at sign-out with every message', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const { email, document, id } = home.resident;
  const beach = await server.addUnit(home.condominium, { label: 'Casa 7' });
  const { token } = await server.addResident(beach, { email, document });
  await openApp({ token, id }, links.newOccurrence);
  await writeComplaint(page);
  await (await sendAndGoBack(page)).fail();
  await expect(failureBanner(page)).toBeVisible();

  await button(page, 'Switch unit').click();
  await page.getByRole('radio', { name: 'Casa 7' }).click();
  await button(page, 'Occurrences').click();
  await button(page, 'New occurrence').first().click();
  await expect(field(page, 'Subject')).toHaveValue('');
  await writeComplaint(page);
  await send(page).click();
  const toast = shown(page, 'Occurrence sent');
  await expect(toast).toBeVisible();
  // Toasts wait while the page is hidden, so only the sign-out can take this one away.
  await page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await tab(page, 'Profile').click();
  await button(page, /^Sign out$/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('E-mail or phone')).toBeVisible();
  await expect(toast).toHaveCount(0);
  await expect(failureBanner(page)).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).not.toContain('garage');
});
