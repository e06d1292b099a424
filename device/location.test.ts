import { leaveScreen } from '@testing/phone';
import * as Location from 'expo-location';
import { trackPlace } from './location';

jest.mock('expo-location');

const fix = (latitude) => ({ coords: { latitude, longitude: -46 } });
const receive = (latitude) => Location.watchPositionAsync.mock.lastCall[1](fix(latitude));
const remove = jest.fn();

/** A tracker that has begun a wait of two seconds, and a function that is called when that ends. */
async function startWaiting() {
  const [tracker, waited] = [trackPlace(), jest.fn()];
  void tracker.waitForFix(2_000).then(waited);
  await jest.advanceTimersByTimeAsync(0);
  return { tracker, waited };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(fix(-22));
  Location.watchPositionAsync.mockResolvedValue({ remove });
});

afterEach(() => jest.useRealTimers());

test('the first fix ends the wait, and each later one replaces it until the tracker is stopped', async () => {
  const { tracker, waited } = await startWaiting();
  receive(-23);
  await jest.advanceTimersByTimeAsync(0);
  expect(waited).toHaveBeenCalled();
  receive(-24);
  expect(tracker.latest()).toEqual({ lat: -24, lng: -46 });
  tracker.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(remove).toHaveBeenCalled();
});

test('a recent position stands in when the receiver fails', async () => {
  Location.watchPositionAsync.mockRejectedValue(new Error('Location services are off'));
  const { tracker, waited } = await startWaiting();
  expect(waited).toHaveBeenCalled();
  expect(tracker.latest()).toEqual({ lat: -22, lng: -46 });
});

test('a silent receiver is waited for no longer than asked', async () => {
  const { waited } = await startWaiting();
  await jest.advanceTimersByTimeAsync(1_999);
  expect(waited).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(waited).toHaveBeenCalled();
});

test('the wait ends when the app leaves the screen, where its timer would not fire', async () => {
  const { waited } = await startWaiting();
  leaveScreen();
  await jest.advanceTimersByTimeAsync(0);
  expect(waited).toHaveBeenCalled();
});

test('without permission there is no place, no wait and no question', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, status: 'undetermined' });
  const { tracker, waited } = await startWaiting();
  expect(waited).toHaveBeenCalled();
  expect(tracker.latest()).toBeUndefined();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
