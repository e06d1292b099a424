import { links } from '@concierge/rules';
import { button, expect, shown, tab } from './harness/index.ts';
import { alerts, test } from './harness/remotes.ts';

/** The inbox's own list as the device has saved it. Home's row saves the same alerts under another key. */
const savedInbox = (page) =>
  page.evaluate(() =>
    JSON.stringify(
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith('concierge.cache.lists.'))
        .flatMap(([, copy]) => JSON.parse(copy).clientState.queries)
        .filter(({ queryKey }) => queryKey[0] === 'infinite' && queryKey[1] === '/alerts'),
    ),
  );

test('offline, an inbox that was never opened holds the alerts that Home showed', async ({
  page,
  home,
  openApp,
  network,
  runLow,
}) => {
  await runLow('Car');
  await openApp(home.resident);
  await expect.poll(() => savedInbox(page)).toContain('“Car”');
  await runLow('Scooter');
  await expect.poll(() => savedInbox(page)).toContain('“Scooter”');

  await network.cut();
  await page.reload();
  await tab(page, 'Inbox').click();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await expect(shown(page, 'Showing saved data')).toBeVisible();
  await expect(alerts(page)).toHaveText([/“Scooter”/, /“Car”/]);
});

test('a row that arrives at the top is the first for the keyboard and a screen reader too', async ({
  page,
  home,
  openApp,
  runLow,
}) => {
  await runLow('Car');
  await runLow('Van');
  await openApp(home.resident, links.inbox);
  await button(page, /“Van”/).focus();

  await runLow('Scooter');
  await expect(alerts(page)).toHaveText([/“Scooter”/, /“Van”/, /“Car”/]);
  await expect(button(page, /“Van”/)).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, /“Scooter”/)).toBeFocused();
});

test('rows stay in order as scrolling reuses them', async ({ page, home, openApp, runLow }) => {
  for (let number = 40; number > 0; number--) await runLow(`Remote ${number}`);
  await openApp(home.resident, links.inbox);
  // Read in one step: between finding rows and reading them, the scroll could give them other contents.
  const numbers = () =>
    page.evaluate(() =>
      Array.from(document.body.innerText.matchAll(/“Remote (\d+)”/g), ([, n]) => Number(n)),
    );

  await button(page, /“Remote 1”/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    expect(Math.max(...(await numbers()))).toBeGreaterThan(25);
  }).toPass({ intervals: [100] });
  const inDocument = await numbers();
  expect(inDocument).toEqual(inDocument.toSorted((a, b) => a - b));
});
