import { links } from '@concierge/rules';
import sharp from 'sharp';
import { button, expect, expectAccessible, ok, shown, test } from './harness/index.ts';
import { description, photos, pickFiles, picture, writeComplaint } from './harness/occurrences.ts';

test('acceptance 11: a complaint with two photos is listed as open with both', async ({
  page,
  server,
  home,
  openApp,
}) => {
  await openApp(home.resident);
  await button(page, 'Occurrences').click();
  await button(page, 'New occurrence').first().click();
  await button(page, 'Send').click();
  await expect(shown(page, 'Fill in this field')).toHaveCount(2);
  await writeComplaint(page);
  await pickFiles(
    page,
    [70, 80, 90, 100].map((width) => picture(width)),
  );
  await expect(photos(page)).toHaveCount(3);
  await expect(button(page, 'Gallery')).toHaveCount(0);
  await button(page, 'Remove photo 2').click();
  await expectAccessible(page);
  await button(page, 'Send').dblclick();

  const card = button(page, /Leak in the garage.*Complaint.*Open/);
  const drawnWidths = () =>
    card.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth));
  await expect.poll(drawnWidths).toEqual([70, 90]);
  await expectAccessible(page);
  const { items } = await ok(home.api.get('/occurrences'));
  expect(items).toMatchObject([{ type: 'complaint', status: 'open', body: description }]);

  const handle = (changes) => ok(server.provider.patch(`/occurrences/${items[0].id}`, changes));
  await handle({ status: 'in_progress' });
  await handle({ status: 'answered', reply: 'The pipe is mended.' });
  await button(page, /Leak in the garage.*Answered/).click();
  await expect(shown(page, 'The pipe is mended.')).toBeVisible();
  await expect(shown(page, 'Answered')).toBeVisible();
  await expect(photos(page)).toHaveCount(2);
  await expectAccessible(page);
});

test('good photos survive unreadable files, a transparent one turns white, and one that fails to load is tried again', async ({
  page,
  home,
  openApp,
}) => {
  await openApp(home.resident, links.newOccurrence);
  await writeComplaint(page);
  await pickFiles(page, [
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') },
    picture(70, { background: 'transparent' }),
    { name: 'minutes.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') },
  ]);
  await expect(shown(page, '2 files were left out')).toBeVisible();
  await expect(photos(page)).toHaveCount(1);
  await button(page, 'Send').click();
  await expect(shown(page, 'Occurrence sent')).toBeVisible();
  const [sent] = (await ok(home.api.get('/occurrences'))).items;
  const { channels } = await sharp(await ok(home.api.get(sent.photos[0]))).stats();
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);

  let reachable = false;
  await page.route('**/photos/*', (route) => (reachable ? route.fallback() : route.fulfill({ status: 403 })));
  await openApp(home.resident, links.occurrence(sent.id));
  await expect(shown(page, 'The photo did not load.')).toBeVisible();
  await expectAccessible(page);
  reachable = true;
  await button(page, 'Try again').click();
  await expect(photos(page).locator('img')).toHaveJSProperty('naturalWidth', 70);
});
