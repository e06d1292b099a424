import { sendPanic } from '@concierge/client';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import { attemptOf, useAttempts } from './attempts';
import { raiseAlarm } from './delivery';

jest.mock('@concierge/client', () => ({ sendPanic: jest.fn(), refreshLists() {} }));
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

afterEach(() => jest.useRealTimers());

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
