import { links } from '@concierge/rules';
import { gateOf } from '@concierge/server/testing';
import { button, expect, expectAccessible, expectSaved, field, shown } from './harness/index.ts';
import { addCleaner, chip, periodHeading, sharedFile, test, total } from './harness/visits.ts';

const days = (page) => button(page, /^\w{3}, \d+ \w{3}/);
const passages = (page) => shown(page, /^(Entry|Exit) · /);

async function expectTotals(page, ...figures) {
  for (const figure of figures) await expect(total(page, figure)).toBeVisible();
}

test("See visits opens the month of a cleaner's last visit, which accounts for every day", async ({
  page,
  gate,
  home,
  openApp,
}) => {
  const cleaner = await addCleaner(gate);
  await openApp(home.resident, links.visitor(cleaner.id));
  await button(page, 'See visits').click();
  await expect(periodHeading(page)).toHaveText('June 2026');
  await expectTotals(page, 'Days: 7', 'Total time: 48 h 30 min', 'To check: 2');
  await expectAccessible(page);

  await button(page, 'Share this statement').click();
  const csv = await sharedFile(page, 'CSV');
  expect(csv.name).toMatch(/maria.*silva.*\.csv$/i);
  expect(csv.text.trim().split('\n')).toHaveLength(9);
  await button(page, 'Share this statement').click();
  expect((await sharedFile(page, 'PDF')).text).toMatch(/^%PDF/);

  const byName = button(page, /^Thu, 18 Jun/);
  await expect(byName).toHaveText(/08:10, as “Maria das Graças”.*Let in by name alone.*Not counted as a day/);
  await byName.click();
  await expect(passages(page)).toHaveText([/Operator/]);
  await button(page, 'Back').click();

  const loneExit = button(page, /^Mon, 8 Jun/);
  await expect(loneExit).toHaveText(/\? – 16:00.*No entry recorded$/);
  await loneExit.click();
  await expect(periodHeading(page)).toHaveText('Monday, 8 June 2026');
  await expect(passages(page)).toHaveText([/^Exit/]);
});

test("a carer's month adds up to the minute, after her record became someone else's", async ({
  page,
  gate,
  home,
  openApp,
}) => {
  const carer = await gate.visitor('Clara Cuidadora', [
    ['05-31 19:00', '06-01 07:00'],
    ['06-03 08:00:50', '06-03 12:00:10'],
    ['06-08 08:00', '06-10 16:00'],
    ['06-23 08:00'],
    ['06-30 19:00', '07-01 07:00'],
  ]);
  await gate.report([gate.event(carer, 'out', '2026-06-16T16:00')]);
  await carer.update({ name: 'Pedro Outro', document: 'RG7654321' });
  await gate.visitor('Hugo Hóspede', [['05-30 18:00']], ['05-30', '06-04']);
  await gate.report([gate.event(await gate.visitor('Sara Saiu'), 'out', '2026-06-09T17:00')]);
  await page.setViewportSize({ width: 390, height: 1200 });
  await openApp(home.resident, `${links.reports}?period=last-month&view=visitors`);
  await expect(button(page, /^Hugo/)).toContainText('Entered on 30 May 2026, 18:00, no exit recorded');
  await expect(button(page, /^Sara/)).toContainText('1 day · last on 9 Jun · 1 day to check');
  await expect(button(page, /^Clara/)).toHaveText(/16 h.*5 days · last on 30 Jun · 4 days to check/);

  await button(page, /^Clara/).click();
  await expect(page.getByRole('heading', { name: 'Clara Cuidadora' })).toBeVisible();
  await expectTotals(page, 'Days: 5', 'Total time: 16 h', 'To check: 4');
  await expect(shown(page, '56 h of stays over 24 h')).toBeVisible();
  await expect(days(page)).toHaveText([
    /30 Jun5 h19:00 – 07:00 \(1 Jul\)Only the time inside/,
    /23 Jun08:00 – \?No exit recorded$/,
    /16 Jun\? – 16:00No entry recorded$/,
    /10 JunLeft at 16:00Stay over 24 hNot counted/,
    /8 Jun08:00 – 16:00 \(10 Jun\)Stay over 24 h$/,
    /3 Jun4 h08:00 – 12:00$/,
    /1 Jun7 h19:00 \(31 May\) – 07:00Not counted as a day. Only the time inside/,
  ]);

  await chip(page, 'Calendar').click();
  const marked = (name) => page.getByRole('img', { name });
  await expect(marked(/Arrived/)).toHaveText(['3', '30']);
  await expect(marked(/Stay from an earlier day/)).toHaveText(['1', '9']);
  await expect(marked(/To check/)).toHaveText(['8', '10', '16', '23']);
  await expectAccessible(page);
});

test("a day that may be another unit's has no times, and says what would settle it", async ({
  page,
  server,
  gate,
  home,
  openApp,
}) => {
  const { id, name, document, valid_from, valid_until } = await gate.visitor('Maria Souza');
  const neighbour = {
    condominium: home.condominium,
    unit: await server.addUnit(home.condominium, { label: 'Bloco C 1' }),
  };
  await gateOf(server, neighbour).addVisitor({ name, document, valid_from, valid_until });
  await gate.report([
    { id: 'by-face', document, direction: 'in', at: '2026-07-02T08:00', gate: 'Social', method: 'face' },
  ]);
  await openApp(home.resident, links.visitorReport(id));
  await expectTotals(page, 'Days: 0', 'Total time: –', 'To check: 1');
  await expect(shown(page, 'Thu, 2 Jul')).toBeVisible();
  await expect(shown(page, /QR code would settle/)).toBeVisible();
  await expect(shown(page, '08:00')).toHaveCount(0);
});

test('an empty period still has the name, and one tap reaches a visit, the pass or Invite again', async ({
  page,
  gate,
  home,
  openApp,
}) => {
  const rui = await gate.visitor('Rui Pintor', [['03-02 08:00', '03-02 09:00']]);
  const { person_id } = (await home.api.get(`/visit-records/statement?visitor_id=${rui.id}`)).body;
  const refused = [];
  await openApp(home.resident, `${links.visitorReport(person_id)}?period=today`);
  page.on('response', (response) => response.status() === 404 && refused.push(response.url()));
  await expect(page.getByRole('heading', { name: 'Rui Pintor' })).toBeVisible();
  await expect(shown(page, 'No entry recorded in this period')).toBeVisible();
  await button(page, 'Show March 2026').click();
  await expect(days(page)).toHaveText([/2 Mar/]);

  await button(page, 'Open pass').click();
  await expect(button(page, 'Send QR')).toBeVisible();
  await button(page, 'Back').click();
  await home.api.delete(`/visitors/${rui.id}`);
  await button(page, 'Invite again').click();
  await expect(field(page, 'Name')).toHaveValue('Rui Pintor');
  expect(refused).toEqual([]);
});

test('offline, a statement that was not seen offers the one that was', async ({
  page,
  gate,
  home,
  openApp,
  network,
}) => {
  const cleaner = await addCleaner(gate);
  await openApp(home.resident, `${links.visitorReport(cleaner.id)}?period=last-month`);
  await expectSaved(page, 'last_visit_on');
  await network.cut();
  await page.reload();
  await expectTotals(page, 'Days: 7');
  await button(page, 'Previous period').click();
  await expect(shown(page, 'This needs a connection')).toBeVisible();
  await expect(days(page)).toHaveCount(0);
  await chip(page, 'Show').click();
  await expectTotals(page, 'Days: 7');
});
