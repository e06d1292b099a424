import { button, expect, test } from './harness/index.ts';

test('Panic and a sheet open once the app has started, even if its files can no longer be fetched', async ({
  page,
  context,
  home,
  openApp,
}) => {
  await openApp(home.resident);
  await expect(button(page, /Panic/)).toBeVisible();
  await context.setOffline(true);
  await button(page, /Panic/).click();
  await expect(page.getByRole('heading', { name: 'Panic' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Reports').click();
  await button(page, /^Choose dates/).click();
  await expect(button(page, 'Previous month')).toBeVisible();
});

test('a link to the sign-in screen takes a signed-in resident to Home', async ({ page, home, openApp }) => {
  await openApp(home.resident, '/sign-in');
  await expect(page.getByRole('heading', { name: home.unit.label })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);
});

test('Home is drawn before the fonts arrive, and in Inter once they have', async ({
  page,
  home,
  openApp,
}) => {
  const { promise: released, resolve: release } = Promise.withResolvers();
  await page.route('**/*.woff2', (route) => released.then(() => route.continue()));
  const opening = openApp(home.resident);
  await expect(button(page, /Panic/)).toBeVisible();
  release();
  await opening;
  const fonts = () => page.evaluate(() => [...document.fonts].map((font) => `${font.family} ${font.status}`));
  await expect.poll(fonts).toEqual(['Inter-Regular loaded', 'Inter-SemiBold loaded', 'Inter-Bold loaded']);
  await expect(page.getByRole('heading', { name: home.unit.label })).toHaveCSS('font-family', /^Inter-/);
});
