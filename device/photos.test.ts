import * as picker from 'expo-image-picker';
import { choosePhotos, preparePhotos } from './photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: {
    manipulate: (uri, { maxWidth }) => ({
      release() {},
      async renderAsync() {
        if (uri.endsWith('.pdf')) throw new Error('Not an image');
        return { release() {}, saveAsync: async ({ format }) => ({ uri: `${uri}.${maxWidth}.${format}` }) };
      },
    }),
  },
}));

const urisFrom = async (source) => (await choosePhotos(source, 2)).map(({ uri }) => uri);

beforeEach(() => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'taken.heic' }] });
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }] });
});

test('a denied camera falls back to the gallery', async () => {
  expect(await urisFrom('camera')).toEqual(['taken.heic']);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await urisFrom('camera')).toEqual(['a', 'b']);
});

test('a missing camera falls back too, and a cancelled one does not', async () => {
  picker.launchCameraAsync.mockRejectedValueOnce(new Error('No camera')).mockResolvedValue({ assets: null });
  expect([await urisFrom('camera'), await urisFrom('camera')]).toEqual([['a', 'b'], []]);
});

test('photos are made small, keep their transparency, and survive an unreadable file among them', async () => {
  const files = [
    { uri: 'a.heic', mimeType: 'image/heic' },
    { uri: 'b.pdf' },
    { uri: 'c.png', mimeType: 'image/png' },
    { uri: 'd.jpg', mimeType: 'image/jpeg' },
  ];
  expect(await preparePhotos(files, { side: 100, most: 2 })).toEqual({
    uris: ['a.heic.100.jpeg', 'c.png.100.webp'],
    unreadable: 1,
  });
});
