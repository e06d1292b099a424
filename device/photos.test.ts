import * as picker from 'expo-image-picker';
import { pickPhotos } from './photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri, { maxWidth }) => ({
      release() {},
      renderAsync: async () => ({
        release() {},
        saveAsync: async ({ format }) => ({ uri: `${uri}.${maxWidth}.${format}` }),
      }),
    }),
  },
}));

const urisFrom = async (source, most?) =>
  (await pickPhotos(source, { side: 100, most })).map(({ uri }) => uri);

beforeEach(() => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'taken.heic' }] });
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });
});

test("the camera's file becomes a small JPEG, described as React Native's FormData wants", async () => {
  const uri = 'taken.heic.100.jpeg';
  expect(await pickPhotos('camera', { side: 100 })).toEqual([
    { uri, file: { uri, name: 'photo.jpg', type: 'image/jpeg' } },
  ]);
});

test('a denied camera falls back to the gallery', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await urisFrom('camera')).toEqual(['a.100.jpeg']);
});

test('a missing camera falls back too, and a cancelled one does not', async () => {
  picker.launchCameraAsync.mockRejectedValueOnce(new Error('No camera')).mockResolvedValue({ assets: null });
  expect([await urisFrom('camera', 2), await urisFrom('camera')]).toEqual([['a.100.jpeg', 'b.100.jpeg'], []]);
});
