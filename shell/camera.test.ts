import { links } from '@concierge/rules';
import { killApp, openApp, startApp } from '@testing/app';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as picker from 'expo-image-picker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: {
    manipulate: (uri) => ({
      release() {},
      renderAsync: async () => ({ release() {}, saveAsync: async () => ({ uri }) }),
    }),
  },
}));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const taken = { assets: [{ uri: 'file:///taken.jpg', mimeType: 'image/jpeg' }] };

test('with the camera denied, Camera takes a photo from the gallery', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  picker.launchImageLibraryAsync.mockResolvedValue(taken);
  await openApp((await server.addHome()).resident, links.newOccurrence);
  await press('Camera');
  expect(await screen.findByText('1 of 3 photos')).toBeOnTheScreen();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

if (Platform.OS === 'android')
  test('when Android ends the app behind the camera, the form comes back once, with its text and the photo', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
    await openApp((await server.addHome()).resident, links.newOccurrence);
    await fireEvent.changeText(await screen.findByLabelText('Subject'), 'Broken gate');
    await press('Camera');
    await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());
    await killApp();

    picker.getPendingResultAsync.mockResolvedValue(taken);
    await startApp();
    expect(await screen.findByText('1 of 3 photos')).toBeOnTheScreen();
    expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Broken gate');
    await killApp();

    await startApp();
    expect(await screen.findByRole('button', { name: /^Panic/ })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Subject')).toBeNull();
  });
