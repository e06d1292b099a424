import { setLanguage } from '@concierge/i18n';
import { vehicleSchema } from '@concierge/rules';
import { ThemeRoot } from '@concierge/theme';
import { Screen, SubmitButton, TextField } from '@concierge/ui';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { create } from 'zustand';
import { useSaveForm } from '.';

/** Gives the function that changes the record under the open form. */
async function openForm(options) {
  const useRecord = create(() => ({ plate: 'ABC1234', color: 'Red' }));
  function Form() {
    const form = useSaveForm({
      schema: vehicleSchema.pick({ plate: true, color: true }),
      defaultValues: useRecord(),
      link: '/',
      title: 'Vehicle',
      done: 'Saved',
      ...options,
    });
    return (
      <Screen title="Vehicle" footer={<SubmitButton form={form} />}>
        <TextField control={form.control} name="plate" label="Plate" />
        <TextField control={form.control} name="color" label="Color" />
      </Screen>
    );
  }
  setLanguage('en');
  await render(
    <ThemeRoot>
      <ExpoRoot context={getMockContext({ _layout: () => <Stack />, index: Form })} location="/" />
    </ThemeRoot>,
  );
  return (changes) => act(async () => useRecord.setState(changes));
}

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
const changesSent = (save) => save.mock.calls.map(([, { changes }]) => changes);

test("an edit sends what the resident changed, and the rest follows someone else's correction", async () => {
  const [save, leave] = [jest.fn().mockResolvedValue('result'), jest.fn()];
  const correct = await openForm({ save, leave });
  await type('Color', ' Blue ');
  await correct({ plate: 'XYZ9876', color: 'Green' });
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('XYZ9876');
  await press('Save');
  await waitFor(() => expect(leave.mock.calls).toEqual([['result']]));
  expect(changesSent(save)).toEqual([{ color: 'Blue' }]);

  await correct({ color: 'Blue' });
  expect(screen.getByLabelText('Color')).toHaveDisplayValue('Blue');
});

test('a change that is undone is sent again after a lost reply, and not after a refusal', async () => {
  const save = jest
    .fn()
    .mockRejectedValueOnce({ status: 409, fields: { plate: 'Already registered.' } })
    .mockRejectedValue({ status: 0, offline: true });
  await openForm({ save });
  await type('Plate', 'XYZ9876');
  await press('Save');
  await screen.findByText('Already registered.');
  await type('Plate', 'ABC1234');
  await type('Color', 'Blue');
  await press('Save');
  await screen.findByText(/^No connection/);
  await type('Color', 'Red');
  await press('Save');
  await screen.findByText(/^No connection/);
  expect(changesSent(save)).toEqual([{ plate: 'XYZ9876' }, { color: 'Blue' }, { color: 'Red' }]);
});

test('fields take no typing while they are being sent', async () => {
  const { promise, reject } = Promise.withResolvers();
  const sent = Promise.withResolvers();
  const save = () => {
    sent.resolve();
    return promise;
  };
  await openForm({ save });
  await type('Color', 'Blue');
  const pressed = press('Save');
  await sent.promise;
  await type('Color', 'Green');
  expect(screen.getByLabelText('Color')).toHaveDisplayValue('Blue');
  reject({ status: 0, offline: true });
  await pressed;
  await type('Color', 'Green');
  expect(screen.getByLabelText('Color')).toHaveDisplayValue('Green');
});

test("a broken rule is explained in the reader's language", async () => {
  await openForm({ save: jest.fn() });
  await act(async () => setLanguage('pt'));
  await type('Plate', 'AB');
  await type('Color', '');
  await press('Salvar');
  expect(await screen.findByText('Preencha este campo.')).toBeOnTheScreen();
  expect(screen.getByText(/placa/)).toBeOnTheScreen();
});
