import { sample } from '@concierge/server/demo/cast.ts';
import { createDemo } from '@concierge/server/demo/createDemo.ts';
import { openTestDatabase, testProviderKey } from '@concierge/server/testing';
import { test as base } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { button, expect, expectNoViolations, field, shown, tab } from './harness/index.ts';

const built = (name) => fileURLToPath(new URL(`../dist/${name}`, import.meta.url));

const test = base.extend({
  demo: [
    async ({ context }, provide) => {
      const faults = [];
      context.on('weberror', (error) => faults.push(error.error().message));
      const demo = await createDemo({
        database: await openTestDatabase(),
        providerKey: testProviderKey,
        webRoot: built('web'),
        pageRoot: built('demo'),
        onSent() {},
      });
      await provide({ ...demo, url: await demo.app.listen({ host: '127.0.0.1', port: 0 }) });
      await demo.close();
      expect(faults).toEqual([]);
    },
    { timeout: 120_000 },
  ],
});

test("a newcomer signs in with the page's code, and the app beside it follows each button", async ({
  page,
  context,
  demo,
}) => {
  async function press(name, outcome) {
    await button(page, name).click();
    await expect(page.getByRole('status').filter({ hasText: outcome })).toBeVisible();
  }

  await page.goto(`${demo.url}/demo`);
  await expect(shown(page, 'ana@example.com')).toBeVisible();
  const [app] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('link', { name: 'Open the app' }).click(),
  ]);
  await app.getByLabel('E-mail or phone').fill('ana@example.com');
  await button(app, 'Send code').click();
  await field(app, 'Code').fill(await page.getByText(/^\d{6}$/).innerText());
  await expect(app.getByRole('heading', { name: 'Bloco B 304' })).toBeVisible();

  await button(app, /^Panic/).click();
  await button(app, 'Hold for 3 seconds').hover();
  await app.mouse.down();
  await expect(shown(app, 'Alert sent, operator notified')).toBeVisible();
  await app.mouse.up();
  await press('An operator answers', 'acknowledged the alarm from Ana Ribeiro');
  await expect(shown(app, 'The operator has seen your alert')).toBeVisible();

  await tab(app, 'Inbox').click();
  await press('The battery runs low', 'An alert went to Ana Ribeiro and Bruno Ribeiro');
  await expect(button(app, /Unread.*Carro da Ana|Carro da Ana.*Unread/)).toBeVisible();
  await press('The battery runs low', 'at most once in seven days');
  await press('The battery is replaced', 'It was at 15%');
  await press('A visitor arrives', 'came in');
  const [visitor] = (await shown(page, 'came in').innerText()).split(' was ');
  await expect(button(app, new RegExp(visitor))).toBeVisible();
  await press('A visitor leaves', `${visitor} left`);

  await test.step("a resident's name stays text", async () => {
    const name = '<b>Bruno</b> & <i>filhos</i>';
    await demo.context.db.updateTable('residents').set({ name }).where('id', '=', sample.bruno.id).execute();
    await press('A package comes', name);
    await expect(shown(page, `${name}: lives with Ana`)).toBeVisible();
  });

  await page.getByText('What was sent').first().click();
  await expect(shown(page, '"battery_pct":100')).toBeVisible();
  await page.setViewportSize({ width: 320, height: 640 });
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await expectNoViolations(page);

  await page.route('**/demo/**', (route) => route.abort());
  await press('A package comes', 'The demo is not answering');
  await expect(page.getByRole('alert')).toContainText('The demo is not answering');
});

test('a double click plays once, even when the first click is answered before the second', async ({
  page,
  demo,
}) => {
  const played = [];
  page.on(
    'request',
    (request) => request.method() === 'POST' && played.push(request.url().split('/').at(-1)),
  );
  await page.goto(`${demo.url}/demo`);
  await button(page, 'Three share a phone').click();
  await expect(shown(page, 'Arrived: 0 by e-mail, 1 by SMS')).toBeVisible();
  await button(page, 'Three share a phone').hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await button(page, 'Only a landline').press('Enter');
  await expect(shown(page, 'Arrived: 0 by e-mail, 0 by SMS')).toBeVisible();
  expect(played).toEqual(['sharedPhone', 'onlyLandline']);
  await expect(shown(page, '4 controles com bateria fraca')).toBeVisible();
});
