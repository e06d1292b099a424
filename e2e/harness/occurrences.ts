import sharp from 'sharp';
import { button, field } from './screen.ts';

export const photos = (page) => page.getByRole('img', { name: /^Photo \d/ });
export const description = 'Water drips on space 42.\nThe floor is slippery.';

export const picture = async (width, { background = 'teal' } = {}) => ({
  name: `${width}.png`,
  mimeType: 'image/png',
  buffer: await sharp({ create: { width, height: 60, channels: 4, background } })
    .png()
    .toBuffer(),
});

/** Opens the gallery, and gives the function that picks files in it. */
export async function openGallery(page) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Gallery').click()]);
  return async (files) => chooser.setFiles(await Promise.all(files));
}

export const pickFiles = async (page, files) => (await openGallery(page))(files);

export async function writeComplaint(page) {
  await page.getByLabel('Type').selectOption('Complaint');
  await field(page, 'Subject').fill('Leak in the garage');
  await field(page, 'Description').fill(description);
}
