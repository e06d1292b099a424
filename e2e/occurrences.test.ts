import { links } from '@concierge/rules';
import sharp from 'sharp';
import { button, expect, expectAccessible, field, ok, shown, test } from './harness/index.ts';

const photos = (page) => page.getByRole('img', { name: /^Photo \d/ });
const description = 'Water drips on space 42.\nThe floor is slippery.';

/** Picks one plain picture of each width from the gallery. */
async function pickPhotos(page, widths) {
  const files = widths.map(async (width) => ({
    name: `${width}.png`,
    mimeType: 'image/png',
    buffer: await sharp({ create: { width, height: 60, channels: 3, background: 'teal' } })
      .png()
      .toBuffer(),
  }));
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Gallery').click()]);
  await chooser.setFiles(await Promise.all(files));
}

async function writeComplaint(page) {
  await page.getByLabel('Type').selectOption('Complaint');
  await field(page, 'Subject').fill('Leak in the garage');
  await field(page, 'Description').fill(description);
}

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
  await pickPhotos(page, [70, 80, 90, 100]);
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
  await card.click();
  await expect(shown(page, 'The pipe is mended.')).toBeVisible();
  await expect(shown(page, 'Answered')).toBeVisible();
  await expect(photos(page)).toHaveCount(2);
  await expectAccessible(page);
});

test('a send whose reply is lost keeps the draft, and sending it again makes no second occurrence', async ({
  page,
  home,
  openApp,
}) => {
  await openApp(home.resident, links.newOccurrence);
  await writeComplaint(page);
  await page.route(
    (url) => url.pathname === '/occurrences',
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 500 });
    },
    { times: 1 },
  );
  await button(page, 'Send').click();
  await expect(shown(page, 'Something went wrong')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Description')).toHaveValue(description);

  await button(page, 'Send').click();
  await expect(shown(page, 'Occurrence sent')).toBeVisible();
  expect((await ok(home.api.get('/occurrences'))).items).toHaveLength(1);
});
