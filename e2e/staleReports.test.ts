// A period seen before is not fetched again. These are the ways in which it can change with no word from the socket.
import { links, minuteMs } from '@concierge/rules';
import { button, expect, expectSaved, reloadAt, shown } from './harness/index.ts';
import { periodHeading, test, total } from './harness/visits.ts';

const june = `${links.reports}?period=last-month`;
const addPainter = (gate) =>
  gate.visitor('Rui Pintor', [['05-04 08:00'], ['06-01 08:00'], ['06-02 08:00'], ['06-03 08:00']]);

/** From June, looks at May and comes back. */
async function seeMay(page) {
  await expect(total(page, 'Visits: 3')).toBeVisible();
  await expectInMay(page, 1);
  await expectSaved(page, '2026-05-04T11:00');
  await button(page, 'Next period').click();
  await expect(total(page, 'Visits: 3')).toBeVisible();
}

async function expectInMay(page, visits) {
  await button(page, 'Previous period').click();
  await expect(total(page, `Visits: ${visits}`)).toBeVisible();
}

test('a read that came while the app was closed', async ({ page, gate, home, openApp, network }) => {
  const rui = await addPainter(gate);
  await openApp(home.resident, june);
  await seeMay(page);
  await network.cut();
  await gate.stay(rui, '2026-05-05T08:00');
  await network.restore();
  await reloadAt(page, /2026-06-01|last-month/);
  await expectInMay(page, 2);
});

test('a read that came while the app was in another unit', async ({ page, server, gate, home, openApp }) => {
  const { id, name, document, email } = home.resident;
  const beach = await server.addUnit(home.condominium, { label: 'Casa 7' });
  const { token } = await server.addResident(beach, { name, document, email });
  const rui = await addPainter(gate);
  await openApp({ id, token }, june);
  await seeMay(page);
  await button(page, 'Back').click();
  const switchTo = async (label) => {
    await button(page, 'Switch unit').click();
    await page.getByRole('radio', { name: label }).click();
    await expect(page.getByRole('heading', { name: label })).toBeVisible();
  };

  await switchTo('Casa 7');
  await gate.stay(rui, '2026-05-05T08:00');
  await switchTo(home.unit.label);
  await button(page, 'Reports').click();
  await button(page, 'Last month').click();
  await expectInMay(page, 2);
});

test('on a network that lets no socket through', async ({ page, gate, home, openApp }) => {
  await page.routeWebSocket(/\/ws/, (socket) => socket.close());
  const rui = await addPainter(gate);
  await openApp(home.resident, june);
  await seeMay(page);
  await gate.stay(rui, '2026-05-05T08:00');

  const { promise: released, resolve: release } = Promise.withResolvers();
  await page.route('**/visit-records?*', (route) => released.then(() => route.continue()));
  await expectInMay(page, 1);
  await expect(periodHeading(page)).toContainText('Updating…');
  release();
  await expect(total(page, 'Visits: 2')).toBeVisible();
  await expect(periodHeading(page)).toHaveText('May 2026');

  await page.clock.fastForward(3 * minuteMs);
  await expect(shown(page, /^Inside at 06:3\d: no visitors/)).toBeVisible();
});

/** Call it after a change has come through the socket. One that opens later would fetch everything anyway. */
async function waitUntil(page, server, time) {
  server.clock.set(time);
  await page.clock.setSystemTime(time);
  await page.clock.fastForward(minuteMs);
}

test("at midnight, yesterday's guest is no longer expected", async ({
  page,
  server,
  gate,
  home,
  openApp,
}) => {
  await openApp(home.resident, `${links.reports}?from=2026-07-06&to=2026-07-08&view=visitors`);
  await expect(shown(page, 'No visitors in this period')).toBeVisible();
  await gate.visitor('Eva Futura', [], ['07-08', '07-08']);
  await expect(button(page, /^Eva/)).toContainText('Expected');
  await gate.visitor('Rui Pintor', [['07-08 06:00']]);
  await expect(button(page, /^Inside now: Rui/)).toBeVisible();
  await expect(button(page, /^Rui/)).toContainText('since 06:00');
  await waitUntil(page, server, '2026-07-09T00:00:00-03:00');
  await expect(button(page, /^Eva/)).toContainText('No entry recorded');
});

test('a guest whose pass ends during the day is no longer expected', async ({
  page,
  server,
  gate,
  home,
  openApp,
}) => {
  await gate.addVisitor({
    name: 'Eva Futura',
    valid_from: '2026-07-08T06:00',
    valid_until: '2026-07-08T07:00',
  });
  await openApp(home.resident, `${links.reports}?from=2026-07-06&to=2026-07-08&view=visitors`);
  await expect(button(page, /^Eva/)).toContainText('Expected');
  await waitUntil(page, server, '2026-07-08T07:01:00-03:00');
  await expect(button(page, /^Eva/)).toContainText('No entry recorded');
});

test('after 24 hours, an open statement stops saying that someone is inside', async ({
  page,
  server,
  gate,
  home,
  openApp,
}) => {
  const rui = await gate.visitor('Rui Pintor');
  await openApp(home.resident, links.visitorReport(rui.id));
  await expect(shown(page, 'No entry recorded in this period')).toBeVisible();
  await gate.stay(rui, '2026-07-07T08:00');
  await expect(button(page, /^Tue, 7 Jul/)).toContainText('since 08:00');
  await waitUntil(page, server, '2026-07-08T08:01:00-03:00');
  await expect(total(page, 'To check: 1')).toBeVisible();
});
