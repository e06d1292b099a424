import { type Remote, useUnread } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { links } from '@concierge/rules';
import { AgendaCard, Column, IconBadge, type Status } from '@concierge/ui';
import { faBatteryQuarter } from '@fortawesome/free-solid-svg-icons/faBatteryQuarter';
import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { router } from 'expo-router';
import { useConditionOf } from '../condition';
import { useRemotes } from '../useRemotes';
import { useRemoteWords } from '../useRemoteWords';

interface WarningProps {
  remoteId: string | null;
  title: string;
  detail: string;
  status?: Status;
  unread: boolean;
}

function Warning({ remoteId, ...words }: WarningProps) {
  return (
    <Column borderWidth={2} borderColor="battery" borderRadius={16}>
      <AgendaCard
        {...words}
        leading={<IconBadge icon={faBatteryQuarter} tone="warning" />}
        onPress={() => router.navigate(remoteId ? links.remote(remoteId) : links.remotes)}
      />
    </Column>
  );
}

function LowRemote({ remote, unread }: { remote: Remote; unread: boolean }) {
  const { t, nameOf, levelOf } = useRemoteWords();
  const { id, battery_pct, battery_type: type } = remote;
  return (
    <Warning
      remoteId={id}
      title={t('home.low')}
      detail={battery_pct === null ? nameOf(remote) : `${nameOf(remote)}: ${levelOf(remote)}`}
      status={{ tone: 'warning', label: type ? t('home.replaceWith', { type }) : t('home.replace') }}
      unread={unread}
    />
  );
}

/** Leads to the list, and names the remotes that the gate needs to hear. */
function AllRemotes({ remotes, failed, warned }: { remotes: Remote[]; failed: boolean; warned: boolean }) {
  const { t, nameOf, stateOf } = useRemoteWords();
  const conditionOf = useConditionOf();
  const inCondition = (...names: string[]) =>
    remotes.filter((remote) => names.includes(conditionOf(remote).name));
  const toPress = inCondition('silent', 'changed').map((remote) => `${nameOf(remote)}: ${stateOf(remote)}`);
  const count = t('home.count', { count: remotes.length });
  const allOk = !failed && !warned && inCondition('ok').length === remotes.length;
  const summary = toPress.join('\n') || (allOk ? t('home.allOk', { remotes: count }) : count);
  const advice = failed
    ? t('home.failed')
    : toPress.length > 0 && t('home.silent', { count: toPress.length });
  return (
    <AgendaCard
      title={t('title')}
      detail={remotes.length > 0 ? summary : undefined}
      status={advice ? { tone: 'warning', label: advice } : undefined}
      leading={<IconBadge icon={faTowerBroadcast} />}
      onPress={() => router.navigate(links.remotes)}
    />
  );
}

/**
 * One warning for each remote that needs a battery, read or not. It stands for the remote's alert, whose level may be
 * older. The alert speaks for itself only when the list does not show its remote as low.
 */
export function RemotesHomeCard() {
  const conditionOf = useConditionOf();
  const online = useOnline();
  const { data, isError } = useRemotes();
  const unread = useUnread().here?.alerts.filter(({ type }) => type === 'remote_battery_low') ?? [];
  const low = data?.filter((remote) => conditionOf(remote).needsBattery) ?? [];
  const newestAbout = (remoteId: string | null) => unread.find(({ ref_id }) => ref_id === remoteId);
  const unmatched = unread.filter(
    (alert) => alert === newestAbout(alert.ref_id) && !low.some(({ id }) => id === alert.ref_id),
  );
  return (
    <Column gap="gap">
      {low.map((remote) => (
        <LowRemote key={remote.id} remote={remote} unread={!!newestAbout(remote.id)} />
      ))}
      {unmatched.map(({ id, ref_id, title, body }) => (
        <Warning key={id} remoteId={ref_id} title={title} detail={body} unread />
      ))}
      {/* Offline, Home already says that what it shows is a saved copy. */}
      <AllRemotes remotes={data ?? []} failed={isError && (online || !data)} warned={unread.length > 0} />
    </Column>
  );
}
