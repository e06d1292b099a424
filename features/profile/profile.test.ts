import { links } from '@concierge/rules';
import { openApp, startApp } from '@testing/app';
import { phone } from '@testing/phone';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Alert, Linking } from 'react-native';

test('sign-in opens the privacy policy that the app was built with', async () => {
  const privacyUrl = 'https://example.com/privacidade';
  jest.replaceProperty(Constants.expoConfig, 'extra', { ...Constants.expoConfig.extra, privacyUrl });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await startApp();
  await fireEvent.press(await screen.findByRole('link', { name: 'Privacy policy' }));
  expect(openURL).toHaveBeenCalledWith(privacyUrl);
});

test("other devices are signed out only after the system's dialog is accepted", async () => {
  const { resident } = await server.addHome();
  const lost = server.callerFor(await server.signIn(resident.email));
  async function answerWith(index) {
    jest.spyOn(Alert, 'alert').mockImplementation((_title, _body, buttons) => buttons.at(index).onPress());
    await fireEvent.press(
      await screen.findByRole('button', { name: 'Sign out other devices', disabled: false }),
    );
  }
  await openApp(resident, links.profile);
  await answerWith(0);
  expect((await lost.get('/me')).status).toBe(200);

  await answerWith(-1);
  await waitFor(() => expect(JSON.stringify(phone.toasts)).toContain('Other devices signed out'));
  expect((await lost.get('/me')).status).toBe(401);
});
