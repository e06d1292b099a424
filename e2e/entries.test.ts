import { links } from '@concierge/rules';
import { button, expect, expectAccessible, expectSaved, reloadAt, shown } from './harness/index.ts';
import { test } from './harness/visits.ts';

test('entries show time, person, gate and method, and filter by person, dates and direction', async ({
  page,
  home,
  gate,
  openApp,
  network,
}) => {
  await gate.visitor('João Prado', [['07-04 22:00', '07-05 02:00']]);
  await gate.report([
    gate.event('Ana Ribeiro', 'out', '2026-07-08T06:05', { gate: 'Garage', method: 'remote' }),
    gate.event('Carteiro', 'in', '2026-05-02T11:00'),
  ]);
  const rows = shown(page, /^(Entry|Exit) · /);
  await openApp(home.resident);
  await button(page, 'Entries').click();
  await expect(rows).toHaveCount(3);
  for (const text of ['Ana Ribeiro', '06:05', /^Exit · Garage · Remote/])
    await expect(shown(page, text)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('searchbox', { name: 'Person' }).fill('joao');
  await expect(rows).toHaveCount(2);
  await button(page, 'Direction').click();
  await page.getByRole('combobox', { name: 'Direction' }).selectOption('in');
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(rows).toHaveCount(1);
  await expect(shown(page, '22:00')).toBeVisible();

  await page.getByRole('searchbox', { name: 'Person' }).fill('carteiro');
  await expect(shown(page, 'No entries match these filters')).toBeVisible();
  await button(page, 'Show all dates').click();
  await expect(shown(page, '11:00')).toBeVisible();

  await expectSaved(page, 'Garage');
  await network.cut();
  await button(page, '30 days').click();
  await reloadAt(page, /period=30-days/);
  await expect(shown(page, 'Showing saved data')).toBeVisible();
  await expect(rows).toHaveCount(3);
});

test('offline, a list cut at 50 rows says so, and "Show" leads to the saved copy', async ({
  page,
  server,
  home,
  gate,
  openApp,
  network,
}) => {
  const { serial } = await server.addRemote(home.unit, { label: 'Red car' });
  const presses = Array.from({ length: 51 }, (_, minute) => ({
    serial,
    at: `2026-07-07T10:${String(minute).padStart(2, '0')}`,
    direction: 'in',
    gate: 'Garage',
    method: 'remote',
  }));
  await gate.report(presses);
  await openApp(home.resident, links.entries);
  await expect(shown(page, 'Red car').first()).toBeVisible();
  await expectSaved(page, 'Red car');
  await network.cut();
  await page.reload();
  await expect(shown(page, 'Only the first 50 rows are on this phone')).toHaveCount(1);

  await page.getByRole('searchbox', { name: 'Person' }).fill('red');
  await button(page, 'Direction').click();
  await page.getByRole('combobox', { name: 'Direction' }).selectOption('out');
  await button(page, 'Done').click();
  await button(page, 'Last month').click();
  await expect(shown(page, 'Saved on this phone: 9 Jun – 8 Jul 2026')).toBeVisible();
  await button(page, /^Show$/).click();
  await expect(shown(page, 'Red car').first()).toBeVisible();
  await expect(page.getByRole('searchbox', { name: 'Person' })).toHaveValue('');
});
