import { features } from '@concierge/features';
import { addDays, alertTypes, dayOf, defaultTimeZone, links } from '@concierge/rules';
import { openApp, startApp } from '@testing/app';
import { expectFitForPhone } from '@testing/fitForPhone';
import { fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';

/** Records for the screens to show, made once through the real server. */
const made = {};

beforeAll(async () => {
  Object.assign(made, await server.addHome());
  const { condominium, unit } = made;
  made.message = await server.put('messages', {
    condominium_id: condominium.id,
    sender_role: 'janitor',
    subject: 'Water',
    body: 'Off until noon.',
  });
  made.parcel = await server.put('packages', { unit_id: unit.id, carrier: 'Correios' });
  made.visitor = await server.put('visitors', {
    unit_id: unit.id,
    name: 'João Pereira',
    document: '123456789',
    valid_from: '2020-01-01T00:00',
    valid_until: '2100-01-01T00:00',
    recurring: true,
  });
  made.remote = await server.addRemote(unit, { label: 'Car' });
  await server.reportBattery(condominium, [
    { serial: made.remote.serial, at: new Date().toISOString(), battery_pct: 15 },
  ]);
  await server.provider.post(`/condominiums/${condominium.id}/access-events`, {
    events: [
      {
        id: 'arrival',
        unit_id: unit.id,
        visitor_id: made.visitor.id,
        direction: 'in',
        at: new Date().toISOString(),
        gate: 'Side gate',
        method: 'qr',
      },
    ],
  });
  await server.put('incident-reports', {
    condominium_id: condominium.id,
    title: 'Lift stopped',
    body: 'It runs again.',
    occurred_at: new Date().toISOString(),
  });
  made.vehicle = (await server.addVehicle(made.resident)).body;
  made.area = await server.addCommonArea(condominium);
  const starts_at = `${addDays(dayOf(Date.now(), defaultTimeZone), 3)}T18:00`;
  made.reservation = (await made.api.post('/reservations', { area_id: made.area.id, starts_at })).body;
  made.occurrence = (
    await made.api.post('/occurrences', {
      type: 'suggestion',
      subject: 'Bicycle rack',
      body: 'Could it have a roof?',
    })
  ).body;
});

/** Each screen's name, its link, and a text that shows only once it has drawn its data. */
const screens = [
  ['Home', () => links.home, 'Replace the battery'],
  ['Inbox', () => links.inbox, 'Mark all as read'],
  ['Remotes', () => links.remotes, 'Battery low · 15%'],
  ['Remote', () => links.remote(made.remote.id), 'Next reminder'],
  ['Name a remote', () => links.nameRemote(made.remote.id), /Everyone in your unit/],
  ['Panic', () => links.panic, 'Hold for 3 seconds'],
  ['Messages', () => links.messages, 'Janitor'],
  ['Thread', () => links.thread('janitor'), 'Off until noon.'],
  ['Message', () => links.message(made.message.id), 'Off until noon.'],
  ['Packages', () => links.packages, 'Waiting at the concierge'],
  ['Package', () => links.package(made.parcel.id), 'All packages'],
  ['Visitors', () => links.visitors, 'João Pereira'],
  ['Visitor', () => links.visitor(made.visitor.id), '123456789'],
  ['New visitor', () => links.newVisitor, 'Valid until'],
  ['Invite again', () => links.inviteAgain(made.visitor.id), 'Valid until'],
  ['Edit visitor', () => links.editVisitor(made.visitor.id), '31 December 2099'],
  ['Entries', () => links.entries, /Side gate/],
  ['Visits', () => links.reports, 'João Pereira'],
  ['Visits by visitor', () => `${links.reports}?view=visitors`, 'João Pereira'],
  ['Incidents', () => `${links.reports}?tab=incidents`, 'Lift stopped'],
  ['Statement', () => links.visitorReport(made.visitor.id), /^since/],
  ['Occurrences', () => links.occurrences, 'Bicycle rack'],
  ['Occurrence', () => links.occurrence(made.occurrence.id), 'Could it have a roof?'],
  ['New occurrence', () => links.newOccurrence, 'Gallery'],
  [
    'Filled-in occurrence',
    () => links.filledOccurrence({ type: 'request', subject: 'A', body: 'B' }),
    'Gallery',
  ],
  ['Reservations', () => links.reservations, 'Confirmed'],
  ['Reservation', () => links.reservation(made.reservation.id), 'Cancel reservation'],
  ['Common areas', () => links.newReservation, 'Salão de festas'],
  ['Booking', () => links.bookArea(made.area.id), 'Confirm reservation'],
  ['Vehicles', () => links.vehicles, /ABC1D23/],
  ['Vehicle', () => links.vehicle(made.vehicle.id), 'Prata'],
  ['New vehicle', () => links.newVehicle, 'Make'],
  ['Edit vehicle', () => links.editVehicle(made.vehicle.id), 'Make'],
  ['Not found', () => '/nowhere', 'Go to Home'],
  ['Profile', () => links.profile, 'Low remote battery'],
];

test.each(screens)('%s renders', async (_name, link, text) => {
  await openApp(made.resident, link());
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
  expectFitForPhone();
});

test('the list above has every link', () => {
  const shape = (link) => link.replace(/[\da-f-]{36}|janitor/, ':id').replace(/\?.*/, '?');
  const all = Object.values(links).map((link) => (typeof link === 'string' ? link : shape(link(':id'))));
  expect(screens.map(([, link]) => shape(link()))).toEqual(expect.arrayContaining(all));
});

test('The QR pass of a visitor renders', async () => {
  await openApp(made.resident, links.visitor(made.visitor.id));
  await fireEvent.press(await screen.findByRole('button', { name: 'Send QR' }));
  expect(await screen.findByLabelText('QR code for João Pereira')).toBeOnTheScreen();
  expectFitForPhone();
});

test('each type of alert belongs to exactly one feature', () => {
  const owned = features.flatMap(({ alerts = {} }) => Object.keys(alerts));
  expect(owned.sort()).toEqual([...alertTypes].sort());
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

test("on Panic, a screen reader's double tap asks, and then sends the alarm", async () => {
  const { resident, api } = await server.addHome();
  const asked = jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _body, buttons) => buttons.at(-1).onPress());
  await openApp(resident, links.panic);
  await fireEvent(await screen.findByRole('button', { name: 'Hold for 3 seconds' }), 'accessibilityAction');
  expect(await screen.findByText('Waiting for the operator to answer.')).toBeOnTheScreen();
  expect(asked.mock.calls[0][1]).toContain('Bloco B 304');
  expect((await api.get('/panic')).body.items).toHaveLength(1);
});
