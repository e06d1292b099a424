import { links } from '@concierge/rules';
import { allItems, homeWithGate } from '@concierge/server/testing';
import jsQR from 'jsqr';
import sharp from 'sharp';
import {
  button,
  expect,
  expectAccessible,
  expectSaved,
  field,
  holdNextWrite,
  loseNextReply,
  shown,
  tab,
  test as base,
} from './harness/index.ts';

const test = base.extend({
  /** Just past midnight on 20 March in São Paulo, when the browser's own date is still the 19th. */
  home: async ({ server, page }, provide) => {
    const home = await homeWithGate(server);
    server.clock.set('2026-03-20T00:30-03:00');
    await page.clock.install({ time: server.clock.now() });
    await provide(home);
  },
  visitor: async ({ home }, provide) =>
    provide(
      await home.addVisitor({
        valid_from: '2026-03-20T00:15',
        valid_until: '2026-03-22T18:00',
        recurring: false,
      }),
    ),
});

async function pickDay(page, label, day) {
  await button(page, label).click();
  await page.getByRole('dialog').getByRole('button', { name: day }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function decode(image) {
  const { data, info } = await sharp(image).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

async function drawnCode(page) {
  let code;
  await expect
    .poll(async () => (code = await decode(await page.getByRole('img', { name: /^QR code/ }).screenshot())))
    .toHaveLength(32);
  return code;
}

test('acceptance 2: a visitor added for today is active, and an alert in the inbox opens them', async ({
  page,
  home,
  openApp,
}) => {
  await openApp(home.resident);
  await button(page, 'Visitors').click();
  await expect(shown(page, 'No visitors expected')).toBeVisible();
  await button(page, 'Add visitor').first().click();
  await field(page, 'Name').fill('João Pereira');
  await field(page, 'Document').fill('12.345.678-x');
  await field(page, 'Phone').fill('(11) 98765-4321');
  await button(page, 'Save').dblclick();
  await expect(shown(page, '12345678X')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, /João Pereira.*Today.*Active/)).toBeVisible();
  await expectAccessible(page);
  expect(await allItems(home.api, '/visitors')).toMatchObject([
    { valid_from: '2026-03-20T03:00:00.000Z', valid_until: '2026-03-21T02:59:59.999Z' },
  ]);

  await tab(page, 'Inbox').click();
  await button(page, /João Pereira may come in on 20 Mar 2026/).click();
  await expect(shown(page, '(11) 98765-4321')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 3: an end before the start shows an inline error and stores nothing', async ({
  page,
  home,
  openApp,
}) => {
  await openApp(home.resident, links.newVisitor);
  await field(page, 'Name').fill('João Pereira');
  await field(page, 'Document').fill('123456');
  await pickDay(page, 'Valid from', '25 March');
  await expect(button(page, 'Valid until: 25 March 2026')).toBeVisible();
  await pickDay(page, 'Valid until', '22 March');
  await button(page, 'Save').click();
  await expect(shown(page, 'The end must come after the start.')).toBeVisible();
  await expectAccessible(page);
  expect(await allItems(home.api, '/visitors')).toEqual([]);

  await pickDay(page, 'Valid from', '21 March');
  await expect(shown(page, 'The end must come after the start.')).toBeHidden();
});

test('acceptance 4: with QR access off, a visitor has no Send QR', async ({
  page,
  home,
  visitor,
  openApp,
}) => {
  await home.condominium.update({ qr_access_enabled: false });
  await openApp(home.resident, links.visitor(visitor.id));
  await expect(button(page, 'Cancel pass')).toBeVisible();
  await expect(button(page, 'Send QR')).toHaveCount(0);
});

test('acceptance 5: a shared pass is invalid once the visitor is cancelled', async ({
  page,
  server,
  home,
  visitor,
  openApp,
}) => {
  const rules = { slot_hours: 4, max_days_ahead: 30, cancel_cutoff_hours: 24 };
  await server.put('common-areas', { condominium_id: home.condominium.id, name: 'Piscina', ...rules });
  await home.condominium.update({ reservations_enabled: false });
  await openApp(home.resident, links.visitor(visitor.id));
  await button(page, 'Send QR').click();
  const forEntrance = await drawnCode(page);
  await expectAccessible(page);

  await page.getByRole('combobox', { name: 'Area' }).selectOption('Piscina');
  expect(await home.scan(await drawnCode(page), 'Piscina')).toMatchObject({ valid: true });

  await page.getByRole('combobox', { name: 'Area' }).selectOption('Main entrance');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share QR code').click(),
  ]);
  expect(await decode(await download.path())).toBe(forEntrance);

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  await button(page, 'Cancel pass').click();
  await page
    .getByRole('dialog', { name: /^Cancel the pass/ })
    .getByRole('button', { name: 'Cancel pass' })
    .click();
  await expect(shown(page, /^Cancelled$/)).toBeVisible();
  await expect(button(page, 'Send QR')).toHaveCount(0);
  expect(await home.scan(forEntrance)).toEqual({ valid: false, reason: 'cancelled' });

  await openApp(home.resident, links.visitors);
  await expect(shown(page, 'No visitors expected')).toBeVisible();
  await button(page, 'Cancelled').click();
  await expect(button(page, visitor.name)).toBeVisible();
});

test("an edit keeps the concierge's hours, and the visitor's screen leads to their report", async ({
  page,
  home,
  visitor,
  openApp,
}) => {
  await home.stay(visitor, '2026-03-20T00:16', '2026-03-20T00:29');
  await openApp(home.resident, links.visitor(visitor.id));
  await expect(shown(page, '22 Mar 2026, 18:00')).toBeVisible();
  await button(page, 'Edit visitor').click();
  await field(page, 'Name').fill('João P. Lima');
  await pickDay(page, 'Valid until', '24 March');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'João P. Lima' })).toBeVisible();
  expect(await home.get(`/visitors/${visitor.id}`)).toMatchObject({
    valid_from: visitor.valid_from,
    valid_until: '2026-03-25T02:59:59.999Z',
  });
  await button(page, 'See visits').click();
  await expect(shown(page, '13 min').first()).toBeVisible();
});

test('offline, the saved list and its visitors show, and nothing can be changed', async ({
  page,
  home,
  visitor,
  openApp,
  network,
}) => {
  await openApp(home.resident, links.visitors);
  await expectSaved(page, visitor.document);
  await network.cut();
  await page.reload();
  await expect(shown(page, 'Showing saved data')).toBeVisible();
  await expect(button(page, 'Add visitor').first()).toBeDisabled();
  await button(page, visitor.name).click();
  await expect(shown(page, visitor.document)).toBeVisible();
  for (const action of ['Edit visitor', 'Send QR', 'Cancel pass'])
    await expect(button(page, action)).toBeDisabled();
});

test('a known document warns of its holder, or offers the pass that the person has', async ({
  page,
  home,
  visitor,
  openApp,
}) => {
  await openApp(home.resident, links.newVisitor);
  await field(page, 'Name').fill('Pedro');
  await field(page, 'Document').fill(visitor.document.toLowerCase());
  await expect(shown(page, 'This document is registered to João Pereira')).toBeVisible();
  await field(page, 'Name').fill('Seu Joao');
  await expect(shown(page, 'João Pereira already has a pass: Today – 22 Mar')).toBeVisible();
  await expect(shown(page, 'This document is registered')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Open pass').click();
  await expect(page.getByRole('heading', { name: 'João Pereira' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Save').click();

  await expect(shown(page, 'Another pass still lets João Pereira in')).toBeVisible();
  await button(page, 'Cancel pass').click();
  const question = page.getByRole('dialog', { name: /^Cancel the pass/ });
  await expect(question).toContainText('Another pass still lets Seu Joao in: Today – 22 Mar');
  await question.getByRole('button', { name: 'Cancel pass' }).click();
  await expect(shown(page, /^Cancelled$/)).toBeVisible();

  await button(page, 'Open pass').click();
  await button(page, 'Edit visitor').click();
  await field(page, 'Name').fill('Pedro');
  await expect(shown(page, 'Saving makes this another person')).toBeVisible();
});

test('Invite again opens a filled form, which does not save yesterday when left open past midnight', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const past = await home.addVisitor({ phone: '11987654321', recurring: false });
  await openApp(home.resident, links.visitor(past.id));
  await button(page, 'Invite again').click();
  await expect(field(page, 'Phone')).toHaveValue('(11) 98765-4321');
  await expect(button(page, 'Valid until: 20 March 2026')).toBeVisible();

  const leaveOpenUntil = async (day) => {
    server.clock.set(`2026-03-${day}T00:00:05-03:00`);
    await page.clock.setSystemTime(server.clock.now());
    await page.clock.fastForward('01:00');
  };
  await leaveOpenUntil(21);
  await expect(button(page, 'Valid until: 21 March 2026')).toBeVisible();
  await pickDay(page, 'Valid from', 'Sunday, 22 March');
  await leaveOpenUntil(23);
  await button(page, 'Save').click();
  await expect(shown(page, 'This day has passed')).toBeVisible();
  await pickDay(page, 'Valid from', 'Monday, 23 March');
  await button(page, 'Save').click();
  await expect(shown(page, /^Active$/)).toBeVisible();
  expect(await allItems(home.api, '/visitors')).toMatchObject([
    { name: past.name, document: past.document, valid_from: '2026-03-23T03:00:00.000Z' },
    { id: past.id, status: 'expired' },
  ]);
});

test('a long name stays inside the QR sheet, which shows the same code each time', async ({
  page,
  home,
  visitor,
  openApp,
}) => {
  await visitor.update({ name: `João ${'Albuquerque'.repeat(10)}` });
  await openApp(home.resident, links.visitor(visitor.id));
  await button(page, 'Send QR').click();
  const code = await drawnCode(page);
  await expect(page.getByRole('dialog').getByText(/^João Albuquerque.*…$/)).toBeInViewport({ ratio: 1 });
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  await button(page, 'Send QR').click();
  expect(await drawnCode(page)).toBe(code);

  await visitor.update({ name: 'Pedro' });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a lost reply makes one visitor, and an edit leaves a correction made elsewhere alone', async ({
  page,
  home,
  openApp,
}) => {
  await openApp(home.resident, links.newVisitor);
  await field(page, 'Name').fill('Maria Souza');
  await field(page, 'Document').fill('413368520');
  await loseNextReply(page, '/visitors');
  await button(page, 'Save').click();
  await button(page, 'Edit visitor').click();
  const [{ id }, ...others] = await allItems(home.api, '/visitors');
  expect(others).toEqual([]);

  await field(page, 'Phone').fill('11987654321');
  const save = await holdNextWrite(page, `/visitors/${id}`);
  await button(page, 'Save').click();
  await home.api.patch(`/visitors/${id}`, { document: '413368521' });
  await save.pass();
  await expect(shown(page, '(11) 98765-4321')).toBeVisible();
  await expect(shown(page, '413368521')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Maria Souza' })).toBeVisible();
});
