import { sendPanic } from '@concierge/client';
import { attemptOf } from './attempts';
import { raiseAlarm } from './delivery';

jest.mock('@concierge/client', () => ({ sendPanic: jest.fn(), refreshLists() {} }));

test('an app that slept through its minute of retries reports the alarm as not sent, and sends no late one', async () => {
  jest.useFakeTimers();
  sendPanic.mockRejectedValue({ code: 'offline' });
  const raising = raiseAlarm('ana');
  await jest.advanceTimersByTimeAsync(2_500);
  expect(attemptOf('ana').phase).toBe('retrying');

  sendPanic.mockClear();
  jest.setSystemTime(Date.now() + 600_000);
  await jest.advanceTimersByTimeAsync(2_000);
  await raising;
  jest.useRealTimers();
  expect(attemptOf('ana').phase).toBe('failed');
  expect(sendPanic).not.toHaveBeenCalled();
});
