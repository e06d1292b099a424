import { links } from '@concierge/rules';
import { openApp } from '@testing/app';
import { phone } from '@testing/phone';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Alert } from 'react-native';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

test.each([
  [/PDF/, 'application/pdf', /\.pdf$/, '%PDF'],
  [/CSV/, 'text/csv', /\.csv$/, '\uFEFF'],
])('a report shared as %s reaches the share sheet as a file', async (label, mimeType, extension, start) => {
  const home = await server.addHome();
  const visitor = await home.api.post('/visitors', {
    name: 'Maria Souza',
    document: '1234567',
    valid_from: new Date().toISOString(),
    valid_until: new Date(Date.now() + 3_600_000).toISOString(),
  });
  await openApp(home.resident, links.visitorReport(visitor.body.id));
  await press(/^Share/);
  await press(label);
  await waitFor(() => expect(phone.shared).toEqual([{ uri: expect.stringMatching(extension), mimeType }]));
  const bytes = await new File(phone.shared[0].uri).bytes();
  expect(Buffer.from(bytes).toString().slice(0, start.length)).toBe(start);
});

test("the system's dialog removes a vehicle only on its destructive button", async () => {
  const { resident, api } = await server.addHome();
  const details = { plate: 'ABC1234', make: 'Fiat', model: 'Uno', color: 'Red', type: 'car' };
  const { id } = (await api.post('/vehicles', details)).body;
  const answer = async (choose) => {
    jest
      .spyOn(Alert, 'alert')
      .mockImplementation((_title, _body, buttons, options) =>
        choose(Object.fromEntries(buttons.map((button) => [button.style, button])), options),
      );
    await press('Delete vehicle');
    return (await api.get(`/vehicles/${id}`)).body.status;
  };
  await openApp(resident, links.vehicle(id));

  expect(await answer(({ cancel }) => cancel.onPress())).toBe('active');
  expect(await answer((_buttons, tapOutside) => tapOutside.onDismiss())).toBe('active');
  await answer(({ destructive }) => destructive.onPress());
  expect(await screen.findByText('Pending removal')).toBeOnTheScreen();
});
