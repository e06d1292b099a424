import { useStrings } from '@concierge/i18n';
import { lowBatteryPct } from '@concierge/rules';
import { List, Screen, Text } from '@concierge/ui';
import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { RemoteCard } from '../components/remoteCard';
import { strings } from '../strings';
import { useRemotes } from '../useRemotes';

export function RemotesScreen() {
  const t = useStrings(strings);
  const query = useRemotes();
  return (
    <Screen title={t('title')} scroll={false}>
      <List
        query={query}
        keyOf={(remote) => remote.id}
        renderItem={(remote) => <RemoteCard remote={remote} />}
        empty={{ icon: faTowerBroadcast, title: t('empty.title'), body: t('empty.body') }}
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
