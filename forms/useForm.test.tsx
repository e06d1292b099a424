import { goBack } from '@concierge/navigation';
import { setLanguage } from '@concierge/i18n';
import { codeRequestSchema } from '@concierge/rules';
import { ThemeRoot } from '@concierge/theme';
import { Screen, SubmitButton, TextField } from '@concierge/ui';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Alert, DeviceEventEmitter, Platform } from 'react-native';
import { useForm } from '.';

async function openForm(save) {
  function Form() {
    const form = useForm({
      schema: codeRequestSchema,
      defaultValues: { identifier: '' },
      onSubmit: (values) => save(values).then(goBack),
    });
    return (
      <Screen title="Form" footer={<SubmitButton form={form} />}>
        <TextField control={form.control} name="identifier" label="Contact" />
      </Screen>
    );
  }
  const routes = {
    _layout: { default: () => <Stack />, unstable_settings: { anchor: 'index' } },
    index: () => <Screen large title="Start" />,
    form: Form,
  };
  setLanguage('en');
  await render(
    <ThemeRoot>
      <ExpoRoot context={getMockContext(routes)} location="/form" />
    </ThemeRoot>,
  );
  await fireEvent.changeText(await screen.findByLabelText('Contact'), ' Ana@Example.com');
  return jest.spyOn(Alert, 'alert').mockReset();
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const expectClosed = () => waitFor(() => expect(screen.queryByLabelText('Contact')).toBeNull());

test('a refused save shows why and keeps the text, and a good one leaves without a question', async () => {
  const save = jest
    .fn()
    .mockRejectedValueOnce({ status: 422, fields: { identifier: 'Already in use.' } })
    .mockRejectedValueOnce({ status: 0, offline: true })
    .mockResolvedValue(undefined);
  const alert = await openForm(save);

  await press('Save');
  await screen.findByText('Already in use.');
  await press('Save');
  await screen.findByText('No connection. Check it and try again.');
  await press('Save');
  await expectClosed();
  expect(save).toHaveBeenLastCalledWith({ identifier: 'ana@example.com' });
  expect(alert).not.toHaveBeenCalled();
});

/** Android's back button, and what iOS's stack reports when it has held a swipe back. */
const systemBack = Platform.select({
  android: () => act(async () => DeviceEventEmitter.emit('hardwareBackPress')),
  ios: () =>
    fireEvent(screen.getByLabelText('Contact'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    }),
});

test.each([
  ["the header's", () => press('Back')],
  ["the system's", systemBack],
])('on %s way back, typed text is lost only once the resident agrees', async (_name, back) => {
  const alert = await openForm(jest.fn());
  const answer = (label) =>
    act(async () => alert.mock.lastCall[2].find(({ text }) => text === label).onPress());

  await back();
  await answer('Keep editing');
  expect(screen.getByLabelText('Contact')).toHaveDisplayValue(' Ana@Example.com');
  await back();
  await answer('Discard');
  await expectClosed();
});
