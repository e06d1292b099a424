import type { RemoteDetail } from '@concierge/client';
import { capitalize, lowBatteryPct } from '@concierge/rules';
import { Group, ValueRow } from '@concierge/ui';
import { needsBattery } from '../condition';
import { useAlertRows } from '../useAlertRows';
import { useRemoteWords } from '../useRemoteWords';

export function RemoteFacts({ remote }: { remote: RemoteDetail }) {
  const { t, day, when } = useRemoteWords();
  const { last_seen, replaced_at } = remote;
  const alertRows = useAlertRows(remote);
  return (
    <Group note={t('rule', { limit: lowBatteryPct })}>
      <ValueRow
        label={t('facts.lastSeen')}
        value={last_seen ? capitalize(when(last_seen)) : t('facts.never')}
      />
      <ValueRow label={t('facts.replaced')} value={replaced_at ? day(replaced_at) : t('facts.notSeen')} />
      {!needsBattery(remote) && alertRows}
      <ValueRow label={t('facts.serial')} value={remote.serial} />
    </Group>
  );
}
