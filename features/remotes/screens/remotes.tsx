import { useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { lowBatteryPct } from '@concierge/rules';
import { List, Screen, Text, useMoveInNotice } from '@concierge/ui';
import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { RemoteCard } from '../components/remoteCard';
import { strings } from '../strings';
import { useRemotes } from '../useRemotes';

export function RemotesScreen() {
  const t = useStrings(strings);
  const query = useRemotes();
  const notice = useMoveInNotice(useResident().moved_in_on);
  return (
    <Screen title={t('title')} scroll={false}>
      <List
        query={query}
        keyOf={(remote) => remote.id}
        renderItem={(remote) => <RemoteCard remote={remote} />}
        empty={{ icon: faTowerBroadcast, title: t('empty.title'), body: notice ?? t('empty.body') }}
        footer={
          !!query.data?.length && (
            <Text kind="detail" paddingHorizontal="tight">
              {t('rule', { limit: lowBatteryPct })}
            </Text>
          )
        }
      />
    </Screen>
  );
}
