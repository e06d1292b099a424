import { killApp, openApp, startApp } from '@testing/app';
import { phone, returnToForeground, runBackgroundTasks, tapNotification } from '@testing/phone';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { cacheStore } from '@concierge/device';
import { endSession } from '../account/session';
import '../background';

let home;
beforeEach(async () => (home = await server.addHome()));

async function runLow(label, unit = home.unit) {
  const { serial } = await server.addRemote(unit, { label });
  await server.reportBattery(home.condominium, [{ serial, at: new Date().toISOString(), battery_pct: 15 }]);
}

const notified = () => phone.notified.map(({ content }) => /“(.*)”/.exec(content.body)[1]);
const expectNotified = (...labels) => waitFor(() => expect(notified()).toEqual(labels));

const pushToken = async () =>
  (await server.db.selectFrom('residents').selectAll().where('id', '=', home.resident.id).execute())[0]
    .push_token;

/** Opens the app, and waits for its first look at each inbox. */
async function openAndSettle(...others) {
  await openApp(home.resident);
  for (const { id } of [home.resident, ...others])
    await waitFor(async () => expect(await cacheStore.getItem(`announced.${id}`)).not.toBeNull());
}

test('each alert notifies once, live or in the background, across restarts, and old ones never do', async () => {
  await runLow('Old');
  await openAndSettle();
  await waitFor(async () => expect(await pushToken()).toMatch(/^local:/));
  await runLow('Live');
  await expectNotified('Live');

  await killApp();
  await runLow('Closed');
  expect(await Promise.all([runBackgroundTasks(), runBackgroundTasks()])).toEqual([['success'], ['success']]);
  expect(notified()).toEqual(['Live', 'Closed']);

  await killApp();
  await runLow('Missed');
  await startApp();
  await expectNotified('Live', 'Closed', 'Missed');
  await act(returnToForeground);
  await runLow('Last');
  await expectNotified('Live', 'Closed', 'Missed', 'Last');
});

test('a toggle silences the notification, and the inbox still gets the alert', async () => {
  const prefers = (on) =>
    waitFor(async () =>
      expect((await home.api.get('/me')).body.residents[0].alert_prefs.remote_battery_low).toBe(on),
    );
  await openAndSettle();
  await fireEvent.press(screen.getByLabelText('Profile'));
  await fireEvent.press(await screen.findByRole('switch', { name: 'Low remote battery' }));
  await prefers(false);

  await runLow('Silent');
  await screen.findByLabelText('Inbox, 1 unread');
  await runBackgroundTasks();
  await fireEvent.press(screen.getByRole('switch', { name: 'Low remote battery' }));
  await prefers(true);
  await runLow('Heard');
  await expectNotified('Heard');
  expect(phone.toasts).toEqual([]);
});

test("a tap starts the app on the remote, in the resident's other unit, and marks the alert read", async () => {
  const beach = await server.addUnit(home.condominium, { label: 'Casa 7' });
  const atBeach = await server.addResident(beach, { email: home.resident.email });
  await openAndSettle(atBeach);
  await runLow('Buggy', beach);
  await expectNotified('Buggy');
  expect(phone.notified[0].content.title).toBe('Remote battery low · Casa 7');

  await killApp();
  tapNotification(phone.notified[0]);
  await startApp();
  expect(await screen.findByRole('heading', { name: 'Buggy' })).toBeOnTheScreen();
  await waitFor(async () => expect((await atBeach.api.get('/alerts')).body.unread_count).toBe(0));
});

test('an alert read on another device leaves the tray, and signing out stops everything', async () => {
  await openAndSettle();
  await runLow('Read');
  await expectNotified('Read');
  await home.api.post('/alerts/read-all', {});
  await waitFor(() => expect(phone.tray).toEqual([]));

  await runLow('Unread');
  await expectNotified('Read', 'Unread');
  await act(endSession);
  expect(phone.tray).toEqual([]);
  expect(phone.scheduledTasks.size).toBe(0);
});

test('with permission denied, alerts stay in the inbox and Home offers the settings until it is granted', async () => {
  phone.permission = 'denied';
  await openAndSettle();
  await runLow('Quiet');
  await screen.findByLabelText('Inbox, 1 unread');
  await waitFor(() => expect(phone.toasts).toEqual(['Remote battery low']));
  expect(notified()).toEqual([]);
  expect(await pushToken()).toBeNull();

  await fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));
  expect(Linking.openSettings).toHaveBeenCalled();
  phone.permission = 'granted';
  await act(returnToForeground);
  await waitFor(async () => expect(await pushToken()).toMatch(/^local:/));
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});
