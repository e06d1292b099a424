import { type Remote, type RemoteDetail, useGetRemote, useResident } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { batteryChartDays, links } from '@concierge/rules';
import { BlockRow, CallConcierge, Detail, Group, IconButton, Screen } from '@concierge/ui';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { router, useLocalSearchParams } from 'expo-router';
import { BatteryChart } from '../components/batteryChart';
import { RemoteFacts } from '../components/remoteFacts';
import { RemoteStatus } from '../components/remoteStatus';
import { needsBattery } from '../condition';
import { useRemoteWords } from '../useRemoteWords';

export function RemoteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t, nameOf } = useRemoteWords();
  // Until the detail has been fetched, this is the list's row.
  const query = useGetRemote<Remote | RemoteDetail>(id);
  const phone = useResident().condominium.concierge_phone;
  const urgent = query.data ? needsBattery(query.data) : !query.isLoading;
  const online = useOnline();
  const rename = () => router.navigate(links.nameRemote(id));
  return (
    <Screen
      title={query.data ? nameOf(query.data) : t('one')}
      subtitle={query.data?.label ? t('one') : undefined}
      scroll={false}
      action={
        query.data?.retired === false && (
          <IconButton icon={faPen} label={t('name.title')} disabled={!online} onPress={rename} />
        )
      }
      footer={urgent && <CallConcierge phone={phone} />}
    >
      <Detail query={query} gone={t('gone')}>
        {(remote) => (
          <>
            <RemoteStatus remote={remote} />
            {'history' in remote && remote.last_seen && (
              <Group title={t('chart.title', { days: batteryChartDays })}>
                <BlockRow>
                  <BatteryChart history={remote.history} />
                </BlockRow>
              </Group>
            )}
            {'history' in remote && <RemoteFacts remote={remote} />}
            {!urgent && <CallConcierge phone={phone} variant="secondary" />}
          </>
        )}
      </Detail>
    </Screen>
  );
}
