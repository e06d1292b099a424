import { links } from '@concierge/rules';
import sharp from 'sharp';
import { button, expect, expectAccessible, field, shown, tab } from './harness/index.ts';
import { test, total } from './harness/visits.ts';

const addGuest = (gate, fields) =>
  gate.addVisitor({
    recurring: false,
    valid_from: '2026-07-08T00:00',
    valid_until: '2026-07-10T18:00',
    ...fields,
  });

test('a search finds visitors of every status', async ({ page, server, gate, home, openApp }) => {
  await addGuest(gate, { name: 'João Prado' });
  server.clock.set('2026-07-08T06:30:01-03:00');
  await addGuest(gate, { name: 'Lia Campos' });
  server.clock.set('2026-07-08T06:30:02-03:00');
  await gate.addVisitor({ name: 'João Antigo' });
  await openApp(home.resident, links.visitors);
  const rows = button(page, /.(Active|Expired)$/);
  await page.getByRole('searchbox').fill('JOAO');
  await expect(rows).toHaveText([/João Antigo.*Expired/, /João Prado.*Active/]);
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('%');
  await expect(shown(page, 'No visitor matches “%”')).toBeVisible();
  await button(page, 'Clear').click();
  await expect(rows).toHaveText([/Lia Campos/, /João Prado/]);
});

test('a pass expires on an open screen: its own, the list, and offline', async ({
  page,
  server,
  gate,
  home,
  openApp,
  network,
}) => {
  const until = (name, time) => addGuest(gate, { name, valid_until: `2026-07-08T${time}` });
  const first = await until('Ana Um', '12:45');
  await until('Bia Dois', '13:45');
  await until('Cida Três', '14:45');
  const leaveOpenUntil = async (time) => {
    server.clock.set(`2026-07-08T${time}-03:00`);
    await page.clock.setSystemTime(server.clock.now());
    await page.clock.fastForward('01:00');
  };
  await openApp(home.resident, links.visitor(first.id));
  await expect(shown(page, /^Active$/)).toBeVisible();
  await leaveOpenUntil('12:45');
  await expect(shown(page, /^Expired$/)).toBeVisible();
  await expect(button(page, 'Invite again')).toBeVisible();

  await openApp(home.resident, links.visitors);
  await expect(button(page, /Bia Dois/)).toBeVisible();
  await leaveOpenUntil('13:45');
  await expect(button(page, /Bia Dois/)).toBeHidden();

  await network.cut();
  await leaveOpenUntil('14:45');
  await expect(button(page, /Cida Três/)).toContainText('Expired');
});

test('correcting a document says so, keeps the visits, and offers a new visitor instead', async ({
  page,
  gate,
  home,
  openApp,
}) => {
  const maria = await addGuest(gate, { name: 'Maria Souza', document: '00000' });
  await gate.stay(maria, '2026-07-08T05:00', '2026-07-08T06:00');
  await openApp(home.resident, links.visitor(maria.id));
  await button(page, 'Edit visitor').click();
  await field(page, 'Document').fill('529.982.247-25');
  await expect(shown(page, 'This corrects the document of Maria Souza')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'See visits').click();
  await expect(total(page, 'Total time: 1 h')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Edit visitor').click();
  await field(page, 'Document').fill('413368521');
  await button(page, 'Add a new visitor').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Add visitor' })).toBeVisible();
  expect((await home.api.get(`/visitors/${maria.id}`)).body.document).toBe('52998224725');
});

test("a visitor's page says why they were cancelled", async ({ page, server, gate, home, openApp }) => {
  const guest = await addGuest(gate);
  await openApp(home.resident, links.visitor(guest.id));
  await server.provider.patch(`/visitors/${guest.id}`, { status: 'cancelled' });
  await expect(shown(page, 'Cancelled by the concierge.')).toBeVisible();

  const lodger = await server.addResident(home.unit, { name: 'Otávio Reis', document: 'RG998877' });
  const { valid_from, valid_until } = guest;
  const { body: invited } = await lodger.api.post('/visitors', {
    name: 'Lia Campos',
    document: '413368521',
    valid_from,
    valid_until,
  });
  await lodger.update({ moved_out: true, handover: false });
  await openApp(home.resident, links.visitor(invited.id));
  await expect(shown(page, /the person who registered them moved out/)).toBeVisible();
  await expect(button(page, 'Invite again')).toBeVisible();
  await expectAccessible(page);

  const friend = await addGuest(gate);
  await openApp(home.resident, links.visitor(friend.id));
  await home.api.delete(`/visitors/${friend.id}`);
  await expect(shown(page, 'Cancelled by someone in your unit.')).toBeVisible();
});

test('someone who moves back in reads that the handover cancelled their visitor', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const { resident, unit } = home;
  const { body: cleaner } = await home.api.post('/visitors', {
    name: 'Lia Campos',
    document: '413368521',
    recurring: true,
    valid_from: '2026-07-08T00:00',
    valid_until: '2026-12-31T23:59',
  });
  await resident.update({ unit_id: (await server.addUnit(home.condominium)).id, moved_in_on: '2026-07-08' });
  server.clock.set('2026-07-28T12:00:00-03:00');
  await resident.update({ unit_id: unit.id, moved_in_on: '2026-07-28' });

  await openApp(resident, links.visitor(cleaner.id));
  await expect(shown(page, 'Cancelled when the unit changed hands.')).toBeVisible();
  await expect(button(page, 'Invite again')).toBeVisible();
});

test('saving a visitor shows one toast, and one registered elsewhere is still announced', async ({
  page,
  gate,
  home,
  openApp,
}) => {
  await openApp(home.resident, links.newVisitor);
  await field(page, 'Name').fill('João Pereira');
  await field(page, 'Document').fill('413368521');
  await page.evaluate(() => {
    window.toasts = new Set();
    const collect = () =>
      document.querySelectorAll('[data-sonner-toast]').forEach((toast) => window.toasts.add(toast));
    new MutationObserver(collect).observe(document.body, { childList: true, subtree: true });
  });
  await button(page, 'Save').click();
  await expect(button(page, 'Send QR')).toBeVisible();
  const [alert] = (await home.api.get('/alerts')).body.items;
  const announced = () => Object.entries(localStorage).find(([key]) => key.includes('announced'))?.[1];
  await expect.poll(() => page.evaluate(announced)).toContain(alert.id);

  await tab(page, 'Profile').click();
  await addGuest(gate);
  await expect
    .poll(() => page.evaluate(() => [...window.toasts].map((toast) => toast.textContent)))
    .toEqual([expect.stringMatching(/Visitor added$/), 'Visitor registered']);
});

test('on the smallest phone, the QR sheet shares a captioned picture and notices its use', async ({
  page,
  server,
  gate,
  home,
  openApp,
}) => {
  await server.addCommonArea(home.condominium);
  const guest = await addGuest(gate, { name: `Ana "Tia" D'Ávila & <Cia> #1` });
  const currentCode = async () => (await home.api.post(`/visitors/${guest.id}/passes`, {})).body.code;
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(home.resident, links.visitor(guest.id));
  await button(page, 'Send QR').click();
  await expect(page.getByRole('img', { name: /^QR code/ }).locator('text')).toHaveText([
    guest.name,
    home.condominium.name,
    '8 Jul 2026 – 10 Jul 2026, 18:00',
    'Main entrance · Works once',
  ]);
  await expect(button(page, 'Share QR code')).toBeInViewport({ ratio: 1 });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share QR code').click(),
  ]);
  const picture = sharp(await download.path());
  const { width, height } = await picture.metadata();
  const caption = await picture
    .extract({ left: 0, top: height - 200, width, height: 200 })
    .greyscale()
    .raw()
    .toBuffer();
  expect(caption.filter((shade) => shade < 100).length).toBeGreaterThan(2_000);

  await gate.scan(await currentCode());
  await expect(shown(page, 'Used at 06:30. It no longer works.')).toBeVisible();
  await expect(button(page, 'Share QR code')).toBeHidden();
  await expect(button(page, 'Make a new code')).toBeInViewport({ ratio: 1 });
  await button(page, 'Make a new code').click();
  await expect(button(page, 'Share QR code')).toBeEnabled();

  const renewed = await currentCode();
  await guest.update({ recurring: true });
  await gate.scan(renewed);
  await expect(shown(page, 'Used today at 06:30.')).toBeVisible();
  await expect(button(page, 'Share QR code')).toBeInViewport({ ratio: 1 });
});
