import { readAlertsAbout, type Remote, useRemote, useResident } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { useIsOnScreen } from '@concierge/navigation';
import { batteryChartDays, links } from '@concierge/rules';
import { BlockRow, CallConcierge, Column, Detail, Group, IconButton, Screen } from '@concierge/ui';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { BatteryChart } from '../components/batteryChart';
import { BatterySteps } from '../components/batterySteps';
import { RemoteActions } from '../components/remoteActions';
import { RemoteFacts } from '../components/remoteFacts';
import { RemoteStatus } from '../components/remoteStatus';
import { useConditionOf } from '../condition';
import { useRemoteWords } from '../useRemoteWords';

/** How the remote is, and what to do about it. */
function Advice({ remote }: { remote: Remote }) {
  const { needsBattery } = useConditionOf()(remote);
  return (
    <Column gap="gap">
      <RemoteStatus remote={remote} />
      {needsBattery && <BatterySteps type={remote.battery_type} />}
      <RemoteActions remote={remote} needsBattery={needsBattery} />
    </Column>
  );
}

export function RemoteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t, nameOf } = useRemoteWords();
  // Until the detail has been fetched, this is the list's row.
  const query = useRemote(id);
  const phone = useResident().condominium.concierge_phone;
  const isOnScreen = useIsOnScreen();
  useEffect(() => {
    if (isOnScreen) readAlertsAbout(id);
  }, [isOnScreen, id]);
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
      footer={!query.data && !query.isLoading && <CallConcierge phone={phone} />}
    >
      {/* The key brings the page back to its top, which says what "I changed the battery" did. */}
      <Detail key={query.data?.battery_changed_at ?? ''} query={query} gone={t('gone')}>
        {(remote) => (
          <>
            <Advice remote={remote} />
            {'history' in remote && remote.last_seen && (
              <Group title={t('chart.title', { days: batteryChartDays })}>
                <BlockRow>
                  <BatteryChart history={remote.history} />
                </BlockRow>
              </Group>
            )}
            {'history' in remote && <RemoteFacts remote={remote} />}
          </>
        )}
      </Detail>
    </Screen>
  );
}
