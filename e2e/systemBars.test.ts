import { links } from '@concierge/rules';
import { button, expect, field, test, underSystemBars } from './harness/index.ts';

const expectClear = (page) => expect.poll(() => underSystemBars(page)).toEqual([]);

test('the check names what a page without insets leaves under the notch and the home bar', async ({
  page,
  home,
  openApp,
}) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: {} });
  await openApp(home.resident, links.newOccurrence);
  await expect
    .poll(() => underSystemBars(page))
    .toEqual(expect.arrayContaining(['Back', 'New occurrence', 'Profile']));
});

test('a screen, a sheet, a dialog and a toast stay clear of them, on the smallest phone too', async ({
  secondDevice: page,
  home,
  openApp,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(home.resident, links.newVisitor, page);
  await field(page, 'Name').fill('Ana Lima');
  await field(page, 'Document').fill('12345678');
  await expectClear(page);

  await button(page, /^Valid from/).click();
  await expect(button(page, 'Close')).toBeInViewport();
  await expectClear(page);
  await button(page, 'Close').click();

  await button(page, 'Back').click();
  await expect(button(page, 'Keep editing')).toBeVisible();
  await expectClear(page);
  await button(page, 'Keep editing').click();

  await button(page, 'Save').click();
  await expect(page.locator('[data-sonner-toast]')).toBeInViewport({ ratio: 1 });
  await expectClear(page);
});
