import { links } from '@concierge/rules';
import { openApp, startApp } from '@testing/app';
import { screen } from '@testing-library/react-native';

/** Records for the screens to show, made once through the real server. */
const made = {};

beforeAll(async () => {
  Object.assign(made, await server.addHome());
  const { condominium, unit } = made;
  made.remote = await server.addRemote(unit, { label: 'Car' });
  await server.reportBattery(condominium, [
    { serial: made.remote.serial, at: new Date().toISOString(), battery_pct: 15 },
  ]);
});

/** Each screen's name, its link, and a text that shows only once it has drawn its data. */
const screens = [
  ['Home', () => links.home, 'A remote needs a new battery'],
  ['Inbox', () => links.inbox, 'Mark all as read'],
  ['Remotes', () => links.remotes, 'Battery low · 15%'],
  ['Remote', () => links.remote(made.remote.id), 'Next reminder'],
  ['Profile', () => links.profile, 'Low remote battery'],
];

test.each(screens)('%s renders', async (_name, link, text) => {
  await openApp(made.resident, link());
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
});

test('Sign-in renders', async () => {
  await startApp();
  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('Not enabled renders', async () => {
  const { resident } = await server.addHome({ condominium: { status: 'suspended' } });
  await openApp(resident);
  expect(await screen.findByText(/not enabled for this service/)).toBeOnTheScreen();
});
