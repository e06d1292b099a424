import { addDays, dayOf, defaultTimeZone, formatDay, links } from '@concierge/rules';
import { openApp } from '@testing/app';
import { phone } from '@testing/phone';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const day = addDays(dayOf(Date.now(), defaultTimeZone), -1);
const dayName = formatDay(day, 'en', { weekday: true });
const made = {};

beforeAll(async () => {
  const { condominium, unit, resident } = await server.addHome();
  const [arrival, departure] = [`${day}T08:00`, `${day}T09:30`];
  const visitor = await server.put('visitors', {
    unit_id: unit.id,
    name: 'Maria Souza',
    document: '1234567',
    valid_from: arrival,
    valid_until: departure,
    recurring: false,
  });
  const event = { unit_id: unit.id, visitor_id: visitor.id, gate: 'Garage', method: 'tag' };
  await server.provider.post(`/condominiums/${condominium.id}/access-events`, {
    events: [
      { ...event, id: 'a', direction: 'in', at: arrival },
      { ...event, id: 'b', direction: 'out', at: departure },
    ],
  });
  await server.put('incident-reports', {
    condominium_id: condominium.id,
    title: 'Power cut',
    body: 'It lasted an hour.',
    occurred_at: arrival,
  });
  Object.assign(made, { resident, visitor });
});

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

test('Reports narrows by a bar, and shows both views and the incidents', async () => {
  await openApp(made.resident, links.reports);
  expect(await screen.findByText(/08:00 – 09:30/)).toBeOnTheScreen();
  await press(`${dayName}: 1 visit`);
  await press('By visitor');
  expect(await screen.findByText('1 h 30 min')).toBeOnTheScreen();
  await press('Incidents', 'tab');
  expect(await screen.findByText('Power cut')).toBeOnTheScreen();
  await press(`Choose dates: ${dayName}`);
  expect(await screen.findByRole('button', { name: dayName, selected: true })).toBeOnTheScreen();
});

test("a statement marks the day they came, and goes to the phone's share sheet", async () => {
  await openApp(made.resident, links.visitorReport(made.visitor.id));
  await press('Calendar');
  expect(await screen.findByLabelText(`${dayName}, Arrived`)).toBeOnTheScreen();
  await press('Share this statement');
  await press(/^PDF/);
  await waitFor(() => expect(phone.shared).toMatchObject([{ mimeType: 'application/pdf' }]));
  expect(phone.shared[0].uri).toMatch(/maria.*souza.*\.pdf$/i);
});

test('the link to Entries shows both passages', async () => {
  await openApp(made.resident, links.reports);
  await press('Entries');
  expect(await screen.findByText('Entry · Garage · Tag')).toBeOnTheScreen();
  expect(screen.getByText('Exit · Garage · Tag')).toBeOnTheScreen();
});
