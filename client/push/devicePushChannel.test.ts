import { killApp, openApp, startApp } from '@testing/app';
import { phone, returnToForeground, runBackgroundTasks, tapNotification } from '@testing/phone';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Axios, AxiosError } from 'axios';
import { Alert, Linking } from 'react-native';
import { cacheStore } from '@concierge/device';
import { alertTypes, links } from '@concierge/rules';
import { useSession } from '@concierge/state';
import { endSession } from '../account/session';
import '../background';

let home;
beforeEach(async () => (home = await server.addHome()));

async function runLow(label, unit = home.unit) {
  const { serial } = await server.addRemote(unit, { label });
  await server.reportBattery(home.condominium, [{ serial, battery_pct: 15 }]);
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
  await fireEvent.press(await screen.findByRole('switch', { name: /^Low remote battery/ }));
  await prefers(false);

  await runLow('Silent');
  await screen.findByLabelText('Inbox, 1 unread');
  await runBackgroundTasks();
  await fireEvent.press(screen.getByRole('switch', { name: /^Low remote battery/ }));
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

test('a settled alert leaves the tray, and notifies once more when it stands again', async () => {
  const { id, serial } = await server.addRemote(home.unit, { label: 'Car' });
  await openAndSettle();
  await server.reportBattery(home.condominium, [{ serial, battery_pct: 15 }]);
  await expectNotified('Car');
  await home.api.post(`/remotes/${id}/battery-changed`, {});
  await waitFor(() => expect(phone.tray).toEqual([]));

  server.clock.advance(86_400_000);
  await server.reportBattery(home.condominium, [{ serial, battery_pct: 14 }]);
  await expectNotified('Car', 'Car');
  await runBackgroundTasks();
  expect([notified(), phone.tray.length]).toEqual([['Car', 'Car'], 1]);
});

test("a couple's phone notifies once, and a tap on the other's notification asks before changing person", async () => {
  const { email } = home.resident;
  const bruno = await server.addResident(home.unit, { name: 'Bruno Lima', document: '55566677788', email });
  home.resident.token = bruno.token;
  await openAndSettle();
  await runLow('Car');
  await expectNotified('Car');
  await act(() => useSession.getState().chooseResident(bruno.id));
  await runBackgroundTasks();
  expect(notified()).toEqual(['Car']);

  const asked = jest.spyOn(Alert, 'alert');
  for (const [answer, person] of [
    ['Cancel', bruno],
    ['Switch', home.resident],
  ]) {
    asked.mockClear();
    await act(() => tapNotification(phone.notified[0]));
    const [title, , buttons] = asked.mock.lastCall;
    expect(title).toBe('Switch to Ana Ribeiro?');
    await act(() => buttons.find(({ text }) => text === answer).onPress());
    expect(useSession.getState().residentId).toBe(person.id);
  }
  expect(await screen.findByRole('heading', { name: 'Car' })).toBeOnTheScreen();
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

test('of each type of alert, a muted one stays quiet and the others notify', async () => {
  const { condominium, unit, resident, api } = home;
  await server.addVehicle(resident, { plate: 'ABC1D23' });
  const raise = {
    remote_battery_low: () => runLow('Car'),
    package_arrived: () => server.put('packages', { unit_id: unit.id }),
    message: () =>
      server.put('messages', {
        condominium_id: condominium.id,
        sender_role: 'manager',
        subject: 'Hi',
        body: 'Hello',
      }),
    visitor_registered: () =>
      server.put('visitors', {
        unit_id: unit.id,
        name: 'Maria Souza',
        document: String(server.clock.now().getTime()),
        valid_from: server.clock.now(),
        valid_until: new Date(server.clock.now().getTime() + 3_600_000),
        recurring: false,
      }),
    plate_rotation: () => server.runJob('plate-rotation'),
  };
  await openAndSettle();

  // Two Mondays at 20:00, the eve of that plate's day. Each type is muted on one of them.
  const heard = [];
  for (const [evening, muted] of [
    ['2099-03-02T20:00-03:00', ['remote_battery_low', 'message']],
    ['2099-03-09T20:00-03:00', ['package_arrived', 'visitor_registered', 'plate_rotation']],
  ]) {
    server.clock.set(evening);
    const alert_prefs = Object.fromEntries(alertTypes.map((type) => [type, !muted.includes(type)]));
    await api.patch('/me', { alert_prefs });
    for (const type of alertTypes) await raise[type]();
    await runBackgroundTasks();
    heard.push(...alertTypes.filter((type) => alert_prefs[type]));
    expect(phone.notified.map(({ content }) => content.data.type).sort()).toEqual(heard.sort());
  }
  expect(await screen.findByLabelText('Inbox, 10 unread')).toBeOnTheScreen();
  expect(phone.toasts).toEqual([]);
});

test('the notification of a package that was for another unit leaves the tray', async () => {
  await openAndSettle();
  const parcel = await server.put('packages', { unit_id: home.unit.id });
  await waitFor(() => expect(phone.tray).toHaveLength(1));
  await parcel.update({ unit_id: (await server.addUnit(home.condominium, { label: 'Casa 7' })).id });
  await waitFor(() => expect(phone.tray).toEqual([]));
});

test.each(['fetched', 'not fetched'])(
  'an alert to a closed app opens offline on its level, with its remote %s',
  async (remote) => {
    const { id, serial } = await server.addRemote(home.unit, { label: 'Car' });
    const report = (battery_pct) => server.reportBattery(home.condominium, [{ serial, battery_pct }]);
    await report(20);
    await openApp(home.resident, links.remote(id));
    await screen.findByText('Battery OK');
    await waitFor(async () =>
      expect(await cacheStore.getItem(`lists.${home.resident.id}`)).toContain('"history"'),
    );
    await waitFor(() => expect(phone.scheduledTasks.size).toBe(1));
    await runBackgroundTasks();
    await killApp();

    await report(12);
    const send = Axios.prototype._request;
    const flaky = jest.spyOn(Axios.prototype, '_request').mockImplementation(function (config, ...rest) {
      const fails = remote === 'not fetched' && config.url === `/remotes/${id}`;
      return fails ? Promise.reject(new AxiosError('Network Error')) : send.call(this, config, ...rest);
    });
    await runBackgroundTasks();
    flaky.mockRestore();
    await killApp();
    const offline = jest
      .spyOn(Axios.prototype, '_request')
      .mockRejectedValue(new AxiosError('Network Error'));
    try {
      tapNotification(phone.notified[0]);
      await startApp();
      expect(await screen.findByText(/Showing saved data/)).toBeOnTheScreen();
      expect(screen.getAllByLabelText(/12%/)).not.toEqual([]);
      expect(screen.queryByText('Battery OK')).toBeNull();
      expect(screen.getByRole('button', { name: /^Call/ })).toBeOnTheScreen();
    } finally {
      offline.mockRestore();
    }
    await waitFor(async () => expect((await home.api.get('/alerts')).body.unread_count).toBe(0));
  },
);
