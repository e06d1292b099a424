import { leaveScreen } from '@testing/phone';
import * as Location from 'expo-location';
import { findPlace } from './location';

jest.mock('expo-location');

const fix = (latitude) => ({ coords: { latitude, longitude: -46 } });

beforeEach(() => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(fix(-22));
  Location.getCurrentPositionAsync.mockResolvedValue(fix(-23));
});

afterEach(() => jest.useRealTimers());

test('a fresh position is preferred, and a recent one stands in when the receiver fails', async () => {
  expect(await findPlace(2_000)).toEqual({ lat: -23, lng: -46 });
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are off'));
  expect(await findPlace(2_000)).toEqual({ lat: -22, lng: -46 });
});

test('a silent receiver is waited for no longer than asked', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const found = jest.fn();
  void findPlace(2_000).then(found);
  await jest.advanceTimersByTimeAsync(2_000);
  expect(found).toHaveBeenCalledWith({ lat: -22, lng: -46 });
});

test('the wait ends when the app leaves the screen, where its timer would not fire', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const place = findPlace(2_000);
  await jest.advanceTimersByTimeAsync(0);
  leaveScreen();
  expect(await place).toEqual({ lat: -22, lng: -46 });
});

test('without permission there is no place, and no question', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, status: 'undetermined' });
  expect(await findPlace(2_000)).toBeUndefined();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
