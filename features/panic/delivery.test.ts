import { placePanic, sendPanic } from '@concierge/client';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import { attemptOf, useAttempts } from './attempts';
import { raiseAlarm } from './delivery';

jest.mock('@concierge/client', () => ({
  sendPanic: jest.fn(),
  placePanic: jest.fn(),
  refreshAlarms() {},
  rememberAlarm() {},
}));
jest.mock('expo-keep-awake');
jest.mock('expo-location');

const ana = { id: 'ana' };
const stopWatching = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useAttempts.setState({}, true);
  sendPanic.mockRejectedValue({ code: 'offline' });
  activateKeepAwakeAsync.mockResolvedValue();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.watchPositionAsync.mockResolvedValue({ remove: stopWatching });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('an app that slept through its minute of retries reports the alarm as not sent, and sends no late one', async () => {
  const raising = raiseAlarm(ana);
  await jest.advanceTimersByTimeAsync(2_500);
  expect(attemptOf('ana').phase).toBe('retrying');

  sendPanic.mockClear();
  jest.setSystemTime(Date.now() + 600_000);
  await jest.advanceTimersByTimeAsync(2_000);
  await raising;
  expect(attemptOf('ana').phase).toBe('failed');
  expect(sendPanic).not.toHaveBeenCalled();
});

test('a fix that takes 7 seconds goes with the retry at 20', async () => {
  void raiseAlarm(ana);
  await jest.advanceTimersByTimeAsync(7_000);
  expect(sendPanic.mock.calls[0][0]).toEqual({});
  Location.watchPositionAsync.mock.lastCall[1]({ coords: { latitude: -23, longitude: -46 } });
  await jest.advanceTimersByTimeAsync(12_000);
  sendPanic.mockResolvedValue({ status: 'sent' });
  await jest.advanceTimersByTimeAsync(2_000);
  expect([attemptOf('ana').phase, sendPanic.mock.lastCall[0]]).toEqual(['stored', { lat: -23, lng: -46 }]);
});

const fixAt = (latitude) =>
  Location.watchPositionAsync.mock.lastCall[1]({ coords: { latitude, longitude: -46 } });
const placesSent = () => placePanic.mock.calls.map(([{ lat }]) => lat);
const storeWithNoPlace = () => sendPanic.mockResolvedValue({ status: 'sent', lat: null, lng: null });

test.each([
  ['was sent', storeWithNoPlace],
  ['came too soon', () => sendPanic.mockRejectedValue({ code: 'rate_limited', retryAfter: 30 })],
])('for a minute after a press that %s, each new position goes until it arrives', async (_name, answer) => {
  answer();
  placePanic.mockRejectedValueOnce({ status: 0 });
  void raiseAlarm(ana);
  for (const [afterMs, latitude] of [
    [6_000, -23],
    [10_000, -23.00001],
    [43_000, -24],
    [5_000, -25],
  ]) {
    await jest.advanceTimersByTimeAsync(afterMs);
    fixAt(latitude);
  }
  await jest.advanceTimersByTimeAsync(10_000);
  expect(placesSent()).toEqual([-23, -23, -24]);
  expect(sendPanic).toHaveBeenCalledTimes(1);
  expect(stopWatching).toHaveBeenCalled();
});

test.each([
  ['the alarm was closed', () => placePanic.mockRejectedValueOnce({ status: 404 }), [-23]],
  ['the app slept past its minute', () => jest.setSystemTime(Date.now() + 600_000), []],
])('the position is no longer followed once %s', async (_name, happen, sent) => {
  storeWithNoPlace();
  void raiseAlarm(ana);
  await jest.advanceTimersByTimeAsync(5_000);
  happen();
  fixAt(-23);
  await jest.advanceTimersByTimeAsync(2_000);
  expect(placesSent()).toEqual(sent);
  expect(stopWatching).toHaveBeenCalled();
});

test.each(['stored', 'failed'])('the screen stays awake until the alarm is %s', async (phase) => {
  void raiseAlarm(ana);
  await jest.advanceTimersByTimeAsync(55_000);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  if (phase === 'stored') sendPanic.mockResolvedValue({ status: 'sent' });
  await jest.advanceTimersByTimeAsync(8_000);
  expect(attemptOf('ana').phase).toBe(phase);
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});

test('an alarm goes although the screen cannot be kept awake', async () => {
  activateKeepAwakeAsync.mockRejectedValue(new Error('No activity'));
  sendPanic.mockResolvedValue({ status: 'sent' });
  void raiseAlarm(ana);
  await jest.advanceTimersByTimeAsync(2_000);
  expect(attemptOf('ana').phase).toBe('stored');
});
