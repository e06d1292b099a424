import { useGetBatteryMessages, useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { batteryMessageAddress, batteryMessageDelayMs, formatPhone, minuteMs } from '@concierge/rules';
import { Text } from '@concierge/ui';
import { strings } from '../strings';

/** Says where a battery alert goes when it stays unread, if anywhere. */
export function BatteryMessageNote() {
  const t = useStrings(strings);
  const address = batteryMessageAddress(useResident(), useGetBatteryMessages().data?.channels ?? []);
  if (!address) return null;
  const to = address.channel === 'sms' ? formatPhone(address.to) : address.to;
  return (
    <Text kind="detail">
      {t(`ifUnread.${address.channel}`, { to, minutes: batteryMessageDelayMs / minuteMs })}
    </Text>
  );
}
