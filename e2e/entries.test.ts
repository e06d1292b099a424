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
