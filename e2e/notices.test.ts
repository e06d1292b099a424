import { links } from '@concierge/rules';
import { button, expect, expectAccessible, ok, shown, tab, test } from './harness/index.ts';

test('a message alert opens the message, and threads are read-only, one for each role', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const send = (fields) => server.put('messages', { condominium_id: home.condominium.id, ...fields });
  await send({ sender_role: 'manager', subject: 'Assembleia', body: 'Às 19h.', sent_at: '2020-03-10T22:30' });
  await send({
    sender_role: 'janitor',
    subject: 'Dedetização',
    body: 'No sábado.',
    sent_at: '2020-03-11T08:00',
  });
  await openApp(home.resident, links.inbox);
  await send({
    sender_role: 'janitor',
    unit_id: home.unit.id,
    subject: 'Vazamento',
    body: '<b>Feche</b> o registro.',
  });

  await button(page, /Message from the janitor/).click();
  await expect(shown(page, '<b>Feche</b> o registro.')).toBeVisible();
  await expect(shown(page, 'To your unit')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'All messages from this sender').click();
  await expect(shown(page, 'No sábado.')).toBeVisible();
  await expect(shown(page, 'Às 19h.')).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expectAccessible(page);

  await tab(page, 'Inbox').click();
  await page.getByRole('button', { name: 'Messages', exact: true }).first().click();
  await expect(button(page, /^(Manager|Janitor|Doorman)/)).toHaveText([/Vazamento/, /Assembleia/]);
  await expectAccessible(page);
  await button(page, /^Manager/).click();
  await expect(shown(page, 'Tuesday, 10 March 2020')).toBeVisible();
  await expect(shown(page, '22:30')).toBeVisible();
});

test('a corrected message corrects its alert, which is read once its thread is on screen', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const send = (sender_role, subject) =>
    server.put('messages', {
      condominium_id: home.condominium.id,
      sender_role,
      subject,
      body: 'Das 9h às 13h.',
    });
  const unread = async () => (await ok(home.api.get('/alerts?unread=true'))).items.map(({ body }) => body);
  const message = await send('janitor', 'Sem água na terça');
  await openApp(home.resident, links.inbox);
  await expect(button(page, /Sem água na terça/)).toBeVisible();
  await message.update({ subject: 'Sem água na quarta' });
  await expect(button(page, /Sem água na quarta/)).toBeVisible();

  await send('manager', 'Assembleia');
  await button(page, /^Messages$/)
    .first()
    .click();
  const markOn = (thread) => button(page, thread).getByRole('img', { name: 'Unread' });
  await expect(markOn(/^Janitor/)).toBeVisible();
  await button(page, /^Janitor/).click();
  await expect.poll(unread).toEqual(['Assembleia']);
  await button(page, 'Back').click();
  await expect(markOn(/^Manager/)).toBeVisible();
  await expect(markOn(/^Janitor/)).toHaveCount(0);
  await button(page, /^Janitor/).click();

  // The thread is still mounted, in a tab that the resident has left.
  await tab(page, 'Home').click();
  await send('janitor', 'Dedetização');
  await expect(tab(page, 'Inbox')).toHaveAccessibleName('Inbox, 2 unread');
  await expect(page.getByText('Das 9h às 13h.')).toHaveCount(2);
  expect(await unread()).toEqual(['Dedetização', 'Assembleia']);
  await tab(page, 'Inbox').click();
  await expect.poll(unread).toEqual(['Assembleia']);
});

test('a message that is read offline marks its alert read', async ({
  page,
  server,
  home,
  openApp,
  network,
}) => {
  const notice = { sender_role: 'janitor', subject: 'Sem água', body: 'Das 9h às 13h.' };
  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  await openApp(home.resident);
  await expect.poll(saved).toContain('announced.');
  const { id } = await server.put('messages', { condominium_id: home.condominium.id, ...notice });
  await expect.poll(saved).toMatch(/^(?=.*Das 9h)(?=.*Message from the janitor)/);
  await expect(tab(page, 'Inbox')).toHaveAccessibleName('Inbox, 1 unread');
  await network.cut();
  await page.goto(`/app${links.message(id)}`);
  await expect(shown(page, 'Das 9h às 13h.')).toBeVisible();
  await expect(tab(page, 'Inbox')).toHaveAccessibleName('Inbox');
});

test('a package shows as collected while it is open, and one that was for another unit says so', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const receive = (carrier) =>
    server.put('packages', { unit_id: home.unit.id, carrier, received_at: '2026-03-10T14:05' });
  const parcel = await receive('Correios');
  await openApp(home.resident, links.inbox);
  await button(page, /A package arrived/).click();
  await expect(shown(page, 'Waiting at the concierge')).toBeVisible();
  await expect(shown(page, '10 Mar 2026, 14:05')).toBeVisible();
  await expectAccessible(page);
  await parcel.update({ picked_up_at: '2026-03-10T19:40' });
  await expect(shown(page, '10 Mar 2026, 19:40')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /The package \(Correios\) has been collected/)).toBeVisible();

  await button(page, /^Packages$/)
    .first()
    .click();
  await expect(button(page, /Correios.*Collected/)).toBeVisible();
  const misplaced = await receive('Jadlog');
  await button(page, /Jadlog.*Waiting/).click();
  await misplaced.update({ unit_id: (await server.addUnit(home.condominium, { label: 'Casa 7' })).id });
  await expect(shown(page, 'This package is no longer listed for your unit')).toBeVisible();
  await expect(button(page, 'Try again')).toHaveCount(0);
  await expectAccessible(page);
  await expect(tab(page, 'Inbox')).toHaveAccessibleName('Inbox');
  await tab(page, 'Inbox').click();
  await expect(button(page, /A package arrived/)).toHaveText([/Correios/]);
});
