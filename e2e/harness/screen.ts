import { expect } from '@playwright/test';

/** Text that can be seen. Screens under the top one stay in the page, hidden, and would match too. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const button = (page, name) => page.getByRole('button', { name });

export const field = (page, name) => page.getByRole('textbox', { name });

/** `Home`, `Inbox` or `Profile` in the tab bar. */
export const tab = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) });

/** Waits until the device has saved a list holding this text, which it does within a second of showing it. */
export const expectSaved = (page, text) =>
  expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(text);

/** A cold start after a tap that navigates. The address follows the screen a moment later, and a reload uses it. */
export async function reloadAt(page, address) {
  await expect(page).toHaveURL(address);
  await page.reload();
}
