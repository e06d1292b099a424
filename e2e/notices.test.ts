import { links } from '@concierge/rules';
import { button, expect, expectAccessible, shown, tab, test } from './harness/index.ts';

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

test('a package alert opens the package, which later shows as collected', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const parcel = await server.put('packages', {
    unit_id: home.unit.id,
    carrier: 'Correios',
    received_at: '2026-03-10T14:05',
  });
  await openApp(home.resident, links.inbox);
  await button(page, /A package arrived/).click();
  await expect(shown(page, 'Waiting at the concierge')).toBeVisible();
  await expect(shown(page, '10 Mar 2026, 14:05')).toBeVisible();
  await expectAccessible(page);

  await parcel.update({ picked_up_at: '2026-03-10T19:40' });
  await button(page, 'All packages').click();
  await expect(button(page, /Collected/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Collected/).click();
  await expect(shown(page, '10 Mar 2026, 19:40')).toBeVisible();
});
