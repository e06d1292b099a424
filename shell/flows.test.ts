import { endSession } from '@concierge/client';
import { shareFile } from '@concierge/device';
import { addDays, dayOf, defaultTimeZone, formatDay, links } from '@concierge/rules';
import { openApp } from '@testing/app';
import { phone } from '@testing/phone';
import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Alert } from 'react-native';

const press = async (name) =>
  fireEvent.press((await screen.findAllByRole('button', { name, disabled: false }))[0]);
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const shows = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const listed = async (api, path) => (await api.get(path)).body.items;

// The resident goes ahead in every system dialog.
beforeEach(() =>
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _body, buttons) => buttons.at(-1).onPress()),
);

test('a vehicle is added, edited and sent for removal', async () => {
  const { resident, api } = await server.addHome();
  await openApp(resident, links.vehicles);
  await press('Add vehicle');
  for (const [label, text] of Object.entries({ Plate: 'abc-1234', Make: 'Fiat', Model: 'Uno', Color: 'Red' }))
    await type(label, text);
  await press('Save');
  await press(/ABC1234/);
  await press('Edit vehicle');
  await type('Color', 'Blue');
  await press('Save');
  await shows('Blue');
  await press('Delete vehicle');
  await shows('Pending removal');
  expect(await listed(api, '/vehicles')).toMatchObject([{ color: 'Blue', status: 'removal_requested' }]);
});

test('an area is booked on the calendar, and the reservation cancelled', async () => {
  const { condominium, resident, api } = await server.addHome();
  await server.addCommonArea(condominium, { cancel_cutoff_hours: 1 });
  const tomorrow = addDays(dayOf(Date.now(), defaultTimeZone), 1);
  await openApp(resident, links.reservations);
  await press('New reservation');
  await press(/Salão de festas/);
  if (tomorrow.endsWith('-01')) await press('Next month');
  await press(formatDay(tomorrow, 'en', { weekday: true }));
  await press('18:00');
  await press('Confirm reservation');
  await press(/Confirmed/);
  await press('Cancel reservation');
  await shows('Cancelled');
  expect(await listed(api, '/reservations')).toMatchObject([
    { starts_at: `${tomorrow}T21:00:00.000Z`, status: 'cancelled' },
  ]);
});

test('an occurrence is sent, and its reply read', async () => {
  const { resident, api } = await server.addHome();
  await openApp(resident, links.occurrences);
  await press('New occurrence');
  await type('Subject', 'Bicycle rack');
  await type('Description', 'Could it have a roof?');
  await press('Send');
  await shows('Open');
  const [{ id }] = await listed(api, '/occurrences');
  await server.provider.patch(`/occurrences/${id}`, { reply: 'We will ask for a quote.' });
  await press(/Bicycle rack/);
  await shows('We will ask for a quote.');
});

test('a shared file gets a name that a URI can hold, and goes with picked photos at sign-out', async () => {
  const photo = new File(Paths.cache, 'ImagePicker', 'taken.jpg');
  photo.create({ intermediates: true });
  await shareFile({ name: 'QR João [1/2].png', mimeType: 'image/png', bytes: Uint8Array.of(1, 2, 3) });
  const shared = new File(phone.shared[0].uri);
  expect(decodeURI(shared.uri)).toMatch(/\/shared\/QR João -1-2-\.png$/);
  expect([...(await shared.bytes())]).toEqual([1, 2, 3]);

  await endSession();
  expect([shared.exists, photo.exists]).toEqual([false, false]);
});
