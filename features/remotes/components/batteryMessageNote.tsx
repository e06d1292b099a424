import { useGetBatteryMessages, useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { batteryMessageAddress, batteryMessageDelayMs, formatPhone, minuteMs } from '@concierge/rules';
import { Text } from '@concierge/ui';
import { strings } from '../strings';

/** Says where a battery alert goes when it stays unread, or what it lacks to go anywhere. */
export function BatteryMessageNote() {
  const t = useStrings(strings);
  const channels = useGetBatteryMessages().data?.channels ?? [];
  const address = batteryMessageAddress(useResident(), channels);
  const [only, other] = channels;
  if (!only) return null;
  if (!address) return <Text kind="detail">{t(`noAddress.${other ? 'either' : only}`)}</Text>;
  const to = address.channel === 'sms' ? formatPhone(address.to) : address.to;
  return (
    <Text kind="detail">
      {t(`ifUnread.${address.channel}`, { to, minutes: batteryMessageDelayMs / minuteMs })}
    </Text>
  );
}
