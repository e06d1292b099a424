import { hourMs, links } from '@concierge/rules';
import { button, expect, expectAccessible, expectSaved, reloadAt, shown, tab } from './harness/index.ts';
import {
  addCleaner,
  addHousehold,
  chip,
  periodHeading as heading,
  sharedFile,
  test,
  total,
} from './harness/visits.ts';

const visitCards = (page) => button(page, / · (since |desde )?\d\d:\d\d/);
const technician = (page) => button(page, /^Téo Técnico/);

/** Taps each in turn, and holds the question to the four taps that it may take. */
async function tap(...targets) {
  expect(targets.length).toBeLessThanOrEqual(4);
  for (const target of targets) await target.click();
}

test.describe('from Home', () => {
  test.beforeEach(async ({ gate, home, openApp }) => {
    await addHousehold(gate);
    await openApp(home.resident);
  });

  test('which days did the cleaner come last month, and for how long?', async ({ page }) => {
    await tap(
      button(page, 'Reports'),
      chip(page, 'Last month'),
      chip(page, 'By visitor'),
      button(page, /Maria/),
    );
    await expect(page.getByRole('heading', { name: 'Maria Conceição' })).toBeVisible();
    await expect(heading(page)).toHaveText('June 2026');
    for (const figure of ['Days: 3', 'Total time: 15 h 38 min', 'To check: 1'])
      await expect(total(page, figure)).toBeVisible();
    await expect(button(page, /^Fri, /)).toHaveText([
      /26 Jun.*08:15 – \?.*No exit recorded/,
      /19 Jun.*7 h 30 min.*08:00 – 12:00 · 13:00 – 16:30/,
      /5 Jun.*8 h 8 min.*08:02 – 16:10/,
    ]);
    await expectAccessible(page);
  });

  test("the browser's Back and Forward show the period that each screen was left on", async ({ page }) => {
    await tap(button(page, 'Reports'), chip(page, 'Last month'));
    await expect(heading(page)).toHaveText('June 2026');
    await expect(page).toHaveURL(/period=last-month/);
    await button(page, /Maria/).first().click();
    await expect(page.getByRole('heading', { name: 'Maria Conceição' })).toBeVisible();
    await button(page, 'Previous period').click();
    await expect(heading(page)).toHaveText('May 2026');
    await expect(page).toHaveURL(/from=2026-05-01/);

    await page.goBack();
    await expect(page.getByRole('heading', { name: 'Reports' })).toBeVisible();
    await expect(heading(page)).toHaveText('June 2026');
    await expect(page).toHaveURL(/reports\?period=/);
    await page.goForward();
    await expect(heading(page)).toHaveText('May 2026');
    await expect(page).toHaveURL(/from=2026-05-01&to=2026-05-31/);
  });

  test('a period that is left at once is kept, and reaches the address on return', async ({ page }) => {
    await tap(button(page, 'Reports'), chip(page, 'Last month'), button(page, /^Entries$/));
    await expect(page).toHaveURL(/entries\?period=last-month$/);
    await button(page, 'Back').click();
    await expect(page).toHaveURL(/reports\?period=last-month$/);
    await expect(heading(page)).toHaveText('June 2026');
  });

  test("a visitor's calendar leads to the months that hold the rest of their days", async ({ page }) => {
    await tap(
      button(page, 'Reports'),
      button(page, /Maria/).first(),
      chip(page, 'Calendar'),
      button(page, '2 days in June'),
    );
    await expect(page.getByRole('img', { name: /June 2026/ })).toHaveText(['19', '26']);
    await button(page, '1 day in July').click();
    await expect(page.getByRole('img', { name: /July 2026/ })).toHaveText(['3']);
  });

  test('who was here on Saturday night?', async ({ page }) => {
    const week = page.getByRole('group', { name: 'Visits by day' }).filter({ hasText: 'Sat' });
    await tap(button(page, 'Reports'), chip(page, '7 days'), button(week, 'Saturday, 4 July 2026: 1 visit'));
    await expect(heading(page)).toHaveText('Saturday, 4 July 2026');
    await expect(visitCards(page)).toHaveText([/João Prado.*4 h.*Sat, 4 Jul · 22:00 – 02:00 \(5 Jul\)/]);

    await button(page, 'Next period').click();
    await expect(visitCards(page)).toHaveCount(2);
    await expect(button(page, /Lia Campos/)).toContainText('00:00 – 00:45');
    await expect(button(page, /João Prado/)).toContainText('2 h of 4 h');
    await chip(page, 'By visitor').click();
    await expect(button(page, /João Prado/)).toContainText('2 h in this period');
  });

  test('is the technician still inside?', async ({ page }) => {
    await tap(button(page, 'Reports'));
    await expect(button(page, 'Inside now: Téo Técnico')).toHaveText('Inside now: Téo Técnico, since 06:10');
    await expect(button(page, 'Inside now: Téo Técnico')).toBeInViewport({ ratio: 1 });
    await expect(technician(page)).toHaveText('Téo TécnicoWed, 8 Jul · since 06:10');
    await expect(heading(page)).toHaveText('9 Jun – 8 Jul 2026');
    for (const figure of ['Visits: 7', 'Visitors: 4']) await expect(total(page, figure)).toBeVisible();
    await expectAccessible(page);
  });

  test('did my guest ever turn up?', async ({ page }) => {
    await tap(button(page, 'Reports'), chip(page, 'All'), chip(page, 'By visitor'));
    await expect(button(page, /Maria/)).toHaveText(/31 h 38 min.*5 days · last on 3 Jul · 1 day to check$/);
    await expect(button(page, /Lia Campos/)).toHaveText(/45 min.*Sun, 5 Jul · 00:00 – 00:45$/);
    await page.mouse.wheel(0, 400);
    await expect(button(page, /Nuno Faltou/)).toContainText('No entry recorded');
    await expect(button(page, /Eva Futura/)).toContainText('Expected');
    await expectAccessible(page);
  });
});

test.describe('on Reports', () => {
  test.beforeEach(async ({ page, gate, home, openApp }) => {
    await addHousehold(gate);
    await openApp(home.resident, links.reports);
    await expect(total(page, 'Visits: 7')).toBeVisible();
  });

  test('the calendar picks the day that was tapped, a range, and a month years back', async ({ page }) => {
    await heading(page).click();
    await expect(chip(page, 'Thursday, 9 July 2026')).toBeDisabled();
    await button(page, 'Previous month').click();
    await chip(page, 'Friday, 19 June 2026').click();
    await expectAccessible(page);
    await button(page, 'Show Friday, 19 June 2026').click();
    await expect(page).toHaveURL(/from=2026-06-19&to=2026-06-19/);
    await expect(total(page, 'Visits: 2')).toBeVisible();

    await heading(page).click();
    await button(page, /choose month and year/).click();
    await expectAccessible(page);
    await chip(page, '2019').click();
    await chip(page, 'March').click();
    await chip(page, 'Sunday, 10 March 2019').click();
    await chip(page, 'Monday, 4 March 2019').click();
    await button(page, 'Show 4 – 10 March 2019').click();
    await expect(shown(page, 'No visits in this period')).toBeVisible();
    await button(page, 'Show all dates').click();
    await expect(total(page, 'Visits: 9')).toBeVisible();
  });

  test('a calendar opened again while it still fades out has forgotten the last tap', async ({ page }) => {
    await heading(page).click();
    await chip(page, 'Wednesday, 1 July 2026').click();
    await page.addStyleTag({ content: '* { animation-duration: 1000s !important }' });
    await button(page, 'Close').click();

    await heading(page).click();
    await expect(button(page, /^Show/)).toHaveText('Show 9 Jun – 8 Jul 2026');
    await chip(page, 'Saturday, 4 July 2026').click();
    await expect(button(page, /^Show/)).toHaveText('Show Saturday, 4 July 2026');
  });

  test('the period survives tabs, going back and a reload, and opens Entries', async ({
    page,
    server,
    home,
  }) => {
    const file = (title, occurred_at) =>
      server.put('incident-reports', {
        condominium_id: home.condominium.id,
        title,
        body: 'Fixed by noon.',
        occurred_at,
      });
    await file('Lift stopped', '2026-05-31T23:59');
    await file('Power cut', '2026-06-01T00:00');
    await chip(page, 'Last month').click();
    await button(page, 'Previous period').click();
    await expect(heading(page)).toHaveText('May 2026');

    await page.getByRole('tab', { name: 'Incidents' }).click();
    await expect(shown(page, 'Lift stopped')).toBeVisible();
    await expect(shown(page, 'Fixed by noon.')).toHaveCount(1);
    await expectAccessible(page);
    await page.getByRole('tab', { name: 'Visits' }).click();
    await tab(page, 'Inbox').click();
    await tab(page, 'Home').click();

    await button(page, /Entries for these dates/).click();
    await expect(page.getByRole('heading', { name: 'Entries', exact: true })).toBeVisible();
    await expect(heading(page)).toHaveText('May 2026');
    await chip(page, 'Today').click();
    await button(page, 'Back').click();
    await expect(heading(page)).toHaveText('May 2026');
    await reloadAt(page, /\/reports\?.*from=2026-05-01/);
    await expect(heading(page)).toHaveText('May 2026');
    await expect(visitCards(page)).toHaveCount(1);

    await button(page, 'Clear filters').click();
    await expect(total(page, 'Visits: 7')).toBeVisible();
    await expect(button(page, 'Next period')).toBeDisabled();
  });

  test('the old result keeps its own heading until all of the new one is in', async ({ page }) => {
    const { promise: released, resolve: release } = Promise.withResolvers();
    await page.route('**/visit-records/summary?*', (route) => released.then(() => route.continue()));
    const rowsCame = page.waitForResponse(/visit-records\?from=2026-06-01/);
    await chip(page, 'Last month').click();
    await rowsCame;
    await expect(heading(page)).toHaveText('9 Jun – 8 Jul 2026Loading June 2026…');
    await expect(technician(page)).toBeVisible();

    release();
    await expect(heading(page)).toHaveText('June 2026');
    expect(await technician(page).count()).toBe(0);
    expect(await total(page, 'Visits: 4').count()).toBe(1);
  });

  test('search ignores case and accents, and the shared files follow it', async ({ page }) => {
    await button(page, 'Search by name').click();
    await page.keyboard.type('JOAO');
    await expect(visitCards(page)).toHaveText([/João Prado/]);
    await expect(total(page, 'Visits: 1')).toHaveText('1 visit');

    const share = async (format) => {
      const { name, text } = await sharedFile(page, format);
      expect(name).toMatch(new RegExp(`\\.${format}$`, 'i'));
      return text;
    };
    await button(page, 'Share this report').click();
    await expectAccessible(page);
    expect((await share('CSV')).trim().split('\n').slice(1)).toEqual([expect.stringContaining('João Prado')]);

    await page.getByRole('searchbox').fill('%');
    await expect(shown(page, 'No one named “%” in this period')).toBeVisible();
    await button(page, 'Cancel').click();
    await chip(page, 'By visitor').click();
    await button(page, 'Share this report').click();
    expect(await share('CSV')).toContain('Nuno Faltou');
    await button(page, 'Share this report').click();
    expect(await share('PDF')).toMatch(/^%PDF/);
  });

  test('a refused export says why, in the sheet', async ({ page }) => {
    // The server's tests fill a unit past the limit; here it only matters that its reason reaches the resident.
    await page.route('**/visit-records/export?*', (route) =>
      route.fulfill({ status: 413, json: { code: 'too_large', message: 'Choose a shorter period.' } }),
    );
    await button(page, 'Share this report').click();
    await button(page, 'PDF').click();
    await expect(page.getByRole('alert')).toHaveText('Choose a shorter period.');
  });

  test('offline, a period seen before shows its saved copy and another asks for a connection', async ({
    page,
    network,
  }) => {
    await expectSaved(page, 'arrival_gate');
    await network.cut();
    await page.reload();
    await expect(shown(page, 'Showing saved data')).toBeVisible();
    await expect(technician(page)).toBeVisible();
    await expect(total(page, 'Visits: 7')).toBeVisible();
    await expect(button(page, /^Inside at 06:3\d: Téo/)).toBeVisible();
    await expect(shown(page, 'Inside now')).toHaveCount(0);

    await chip(page, 'Last month').click();
    await expect(shown(page, 'This needs a connection')).toBeVisible();
    await expect(heading(page)).toHaveText('June 2026');
    await expect(visitCards(page)).toHaveCount(0);
    await expect(page.getByRole('group', { name: /^Visits/ })).toHaveCount(0);

    await expect(shown(page, 'Saved on this phone: 9 Jun – 8 Jul 2026')).toBeVisible();
    await chip(page, 'Show').click();
    await expect(technician(page)).toBeVisible();
  });
});

test('"Inside now" follows the gate, whatever the period', async ({ page, gate, home, openApp }) => {
  const [rui, bia] = [await gate.visitor('Rui Pintor'), await gate.visitor('Bia Lopes')];
  await openApp(home.resident, `${links.reports}?period=last-month`);
  await expect(shown(page, 'Inside now: no visitors')).toBeVisible();
  await gate.stay(rui, '2026-07-07T21:00');
  await expect(button(page, /^Inside now/)).toHaveText('Inside now: Rui Pintor, since 21:00 (7 Jul)');
  await gate.stay(bia, '2026-07-08T06:20');
  await expect(button(page, /^Inside now/)).toHaveText('Inside now: Bia Lopes and 1 other');
  await expect(shown(page, 'No visits in this period')).toBeVisible();

  await button(page, /^Inside now/).click();
  await expect(button(page, /since/)).toHaveText([/Bia Lopes.*06:20/, /Rui Pintor.*21:00/]);
  await expectAccessible(page);
  await gate.report([gate.event(bia, 'out', '2026-07-08T06:29')]);
  await expect(button(page.getByRole('dialog'), /since/)).toHaveText([/Rui Pintor/]);
  await button(page.getByRole('dialog'), /Rui Pintor/).click();
  await expect(page.getByRole('heading', { name: 'Rui Pintor' })).toBeVisible();
  await expect(heading(page)).toHaveText('July 2026');
  await expect(button(page, /^Tue, 7 Jul/)).toContainText('since 21:00');
});

test('on the first of the month, "Inside now" opens the month that counts the night shift', async ({
  page,
  server,
  gate,
  home,
  openApp,
}) => {
  server.clock.set('2026-08-01T06:30:00-03:00');
  await page.clock.setSystemTime('2026-08-01T06:30:00-03:00');
  await gate.visitor('Rosa Nunes', [['07-31 19:00']]);
  await openApp(home.resident, links.reports);
  await button(page, /^Inside now: Rosa/).click();
  await expect(total(page, 'Days: 1')).toBeVisible();
  await expect(heading(page)).toHaveText('July 2026');
});

test('on a slow link, an old copy of who is inside says when it was true', async ({
  page,
  gate,
  home,
  openApp,
}) => {
  const rui = await gate.visitor('Rui Pintor', [['07-08 06:00']]);
  await openApp(home.resident, links.reports);
  await expect(button(page, /^Inside now: Rui/)).toBeVisible();
  await button(page, 'Back').click();
  await gate.report([gate.event(rui, 'out', '2026-07-08T06:29')]);

  const { promise: released, resolve: release } = Promise.withResolvers();
  await page.route('**/visit-records/summary?*', (route) => released.then(() => route.continue()));
  await button(page, 'Reports').click();
  await expect(button(page, /^Inside at 06:3\d: Rui/)).toBeVisible();
  await expect(shown(page, 'Inside now')).toHaveCount(0);
  release();
  await expect(shown(page, 'Inside now: no visitors')).toBeVisible();
});

test('a period seen before asks for nothing, until the gate changes it', async ({
  page,
  gate,
  home,
  openApp,
}) => {
  const rui = await gate.visitor('Rui Pintor', [['05-04 08:00'], ['06-01 08:00'], ['06-02 08:00']]);
  await openApp(home.resident, `${links.reports}?period=last-month`);
  await expect(total(page, 'Visits: 2')).toBeVisible();
  // Once this shows, the socket is open, and will not make everything stale by opening.
  await gate.stay(rui, '2026-06-03T08:00');
  await expect(total(page, 'Visits: 3')).toBeVisible();
  await button(page, 'Previous period').click();
  await expect(total(page, 'Visits: 1')).toBeVisible();
  await button(page, 'Previous period').click();
  await expect(page).toHaveURL(/from=2026-04-01/);

  const asked = [];
  page.on('request', (request) => request.url().includes('/visit-records') && asked.push(request.url()));
  await button(page, 'Next period').click();
  await expect(total(page, 'Visits: 1')).toBeVisible();
  await expect(page).toHaveURL(/from=2026-05-01/);
  expect(asked).toEqual([]);

  await gate.report([gate.event(rui, 'in', '2026-05-05T08:00'), gate.event(rui, 'in', '2026-06-04T08:00')]);
  await expect(total(page, 'Visits: 2')).toBeVisible();
  await button(page, 'Next period').click();
  await expect(total(page, 'Visits: 4')).toBeVisible();
});

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  test('three rows show without scrolling, and one line opens the days to check', async ({
    page,
    server,
    gate,
    home,
    openApp,
  }) => {
    await addHousehold(gate);
    await addCleaner(gate);
    // A recent move-in adds a line to the date filter.
    await openApp(await server.addResident(home.unit, { moved_in_on: '2026-06-15' }), links.reports);
    await expect(shown(page, 'Seu histórico começa')).toBeVisible();
    await expect(visitCards(page).nth(2)).toBeInViewport({ ratio: 1 });
    await chip(page, 'Por visitante').click();
    await expect(button(page, /^Maria/)).toHaveCount(2);
    await expect(button(page, /^João Prado/)).toBeInViewport({ ratio: 1 });

    await chip(page, '2 dias a conferir').click();
    await expect(button(page, /^Maria/)).toHaveText([
      /Conceição.*Sex, 26 jun · Sem saída registrada/,
      /Graças Silva.*Qui, 18 jun · .*só pelo nome/,
    ]);
    await expectAccessible(page);
    await button(page, /^Maria Conceição/).click();
    await expect(total(page, 'A conferir: 1')).toBeVisible();
  });
});

test('people let in by name alone are counted at the end, and the search carries over to Entries', async ({
  page,
  gate,
  home,
  openApp,
}) => {
  await gate.visitor('João Prado', [['07-04 10:00', '07-04 11:00']]);
  const letIn = (name, at) => gate.event(name, 'in', at, { method: 'operator' });
  await gate.report([
    letIn('João da Farmácia', '2026-07-05T09:00'),
    letIn('Entregador', '2026-07-06T09:00'),
    letIn('Antigo', '2026-05-06T09:00'),
  ]);
  const rows = shown(page, /^(Entry|Exit) · /);
  await openApp(home.resident, links.reports);
  await button(page, /2 people let in by name alone/).click();
  await expect(rows).toHaveText([/Operator/, /Operator/]);
  await expectAccessible(page);
  await chip(page, 'Let in by name alone').click();
  await expect(rows).toHaveCount(4);

  await button(page, 'Back').click();
  await button(page, 'Search by name').click();
  await page.keyboard.type('joao');
  await expect(button(page, /1 person let in by name alone/)).toBeVisible();
  await chip(page, 'Entries').click();
  await expect(page.getByRole('searchbox', { name: 'Person' })).toHaveValue('joao');
  await expect(rows).toHaveCount(3);
  await expect(page).toHaveURL(/entries\?period=30-days$/);
});

test('a search carried to Entries finds someone whose surname changed', async ({
  page,
  gate,
  home,
  openApp,
}) => {
  const lia = await gate.visitor('Lia Campos', [['07-04 10:00', '07-04 11:00']]);
  await lia.update({ name: 'Lia Prado' });
  await openApp(home.resident, links.reports);
  await button(page, 'Search by name').click();
  const searched = page.waitForResponse(/visit-records\?.*q=prado/);
  await page.getByRole('searchbox').fill('prado');
  await searched;
  await chip(page, 'Entries').click();
  await expect(page.getByRole('searchbox', { name: 'Person' })).toHaveValue('prado');
  await expect(shown(page, /^(Entry|Exit) · /)).toHaveCount(2);
});

test('a period that reaches back before moving in says where history starts', async ({
  page,
  server,
  home,
  gate,
  openApp,
}) => {
  await addHousehold(gate);
  await openApp(await server.addResident(home.unit, { moved_in_on: '2026-07-01' }), links.reports);
  const note = shown(page, 'Your history starts on 1 July 2026');
  await expect(note).toBeVisible();
  await expect(total(page, 'Visits: 4')).toBeVisible();
  await chip(page, '7 days').click();
  await expect(note).toBeHidden();
});

test('a search made far down the list shows its result from the top', async ({
  page,
  gate,
  home,
  openApp,
}) => {
  const arrivals = (hour) => Array.from({ length: 20 }, (_, day) => [`06-${10 + day} ${hour}:00`]);
  await gate.visitor('Lia Campos', arrivals(10));
  await gate.visitor('Rita Frequente', arrivals(11));
  await openApp(home.resident, links.reports);
  await visitCards(page).first().hover();
  await page.mouse.wheel(0, 1_500);
  await expect(total(page, 'Visits: 40')).not.toBeInViewport();

  await button(page, /^Search/).click();
  await page.getByRole('searchbox').fill('lia');
  await expect(total(page, 'Visits: 20')).toBeInViewport();
});

test('20,000 visits keep a bounded number of rows mounted, also under another screen', async ({
  page,
  home,
  gate,
  openApp,
}) => {
  test.slow();
  const rita = await gate.visitor('Rita Frequente');
  const events = Array.from({ length: 20_000 }, (_, index) =>
    gate.event(rita, 'in', new Date(Date.UTC(2026, 6, 1) - index * hourMs).toISOString()),
  );
  for (let sent = 0; sent < events.length; sent += 5000) await gate.report(events.slice(sent, sent + 5000));

  let pages = 0;
  page.on('response', (response) => void (pages += Number(/visit-records\?.*cursor/.test(response.url()))));
  await openApp(home.resident, `${links.reports}?period=all`);
  await expect(total(page, 'Visits: 20,000')).toBeVisible();
  await page.mouse.move(195, 600);
  await expect
    .poll(() => page.mouse.wheel(0, 50_000).then(() => pages), { intervals: [100], timeout: 60_000 })
    .toBeGreaterThan(7);
  const mounted = page.getByText('No exit recorded');
  expect(await mounted.count()).toBeLessThan(60);

  await tab(page, 'Inbox').click();
  await tab(page, 'Home').click();
  await visitCards(page).first().dispatchEvent('click');
  await expect(page.getByRole('heading', { name: 'Rita Frequente' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Days/ })).toBeVisible();
  expect(await mounted.count()).toBeLessThan(100);
});

test('few rows are drawn out of sight, and more fill the room when the header shrinks', async ({
  page,
  gate,
  home,
  openApp,
}) => {
  await gate.visitor(
    'Rui Pintor',
    Array.from({ length: 15 }, (_, index) => [`06-${index + 12} 08:00`, `06-${index + 12} 09:00`]),
  );
  await openApp(home.resident, links.reports);
  const pastTheScreen = () =>
    visitCards(page).evaluateAll(
      (cards) =>
        (cards.at(-1)?.getBoundingClientRect().bottom ?? 0) -
        document.querySelector('[role=tablist]:has(a)').getBoundingClientRect().top,
    );
  await expect(visitCards(page).first()).toBeVisible();
  await expect(shown(page, 'Inside now')).toBeVisible();
  await expect.poll(pastTheScreen).toBeGreaterThan(0);
  await expect.poll(pastTheScreen).toBeLessThan(150);

  await button(page, /^Search/).click();
  await expect(shown(page, 'Inside now')).toHaveCount(0);
  await expect.poll(pastTheScreen).toBeGreaterThan(0);
});
