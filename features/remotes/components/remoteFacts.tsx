import type { RemoteDetail } from '@concierge/client';
import { capitalize, lowBatteryPct } from '@concierge/rules';
import { Group, ValueRow } from '@concierge/ui';
import { useRemoteWords } from '../useRemoteWords';

export function RemoteFacts({ remote }: { remote: RemoteDetail }) {
  const { t, day, when } = useRemoteWords();
  const {
    last_seen,
    replaced_at,
    battery_changed_at,
    last_alert_at,
    next_reminder_at: next,
    retired,
  } = remote;
  const replaced = battery_changed_at ?? replaced_at;
  return (
    <Group note={t('rule', { limit: lowBatteryPct })}>
      <ValueRow
        label={t('facts.lastSeen')}
        value={last_seen ? capitalize(when(last_seen)) : t('facts.never')}
      />
      <ValueRow label={t('facts.replaced')} value={replaced ? day(replaced) : t('facts.notSeen')} />
      {last_alert_at && <ValueRow label={t('facts.lastAlert')} value={capitalize(when(last_alert_at))} />}
      {last_alert_at && !retired && (
        <ValueRow
          label={t('facts.nextReminder')}
          value={next ? t('facts.notBefore', { when: when(next) }) : t('facts.nextLow')}
        />
      )}
      <ValueRow label={t('facts.serial')} value={remote.serial} />
    </Group>
  );
}
