import { notifications } from '@concierge/device';
import { phone } from '@testing/phone';
import { Platform } from 'react-native';

test('a blocked channel counts as permission denied, on Android alone', async () => {
  Object.assign(phone, { permission: 'granted', channelBlocked: true });
  const blocked = Platform.OS === 'android';
  expect(await notifications.permission()).toBe(blocked ? 'denied' : 'granted');
  expect(await notifications.ask('Alerts')).toBe(blocked ? 'denied' : 'granted');
  expect(await notifications.show({ id: 'low', title: 'Remote battery low', body: '', data: {} })).toBe(
    !blocked,
  );
});
