import { type Alert, type Remote, useUnread } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { links } from '@concierge/rules';
import { AgendaCard, Column, Group, Icon, IconBadge } from '@concierge/ui';
import { faBatteryQuarter } from '@fortawesome/free-solid-svg-icons/faBatteryQuarter';
import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { router } from 'expo-router';
import { useConditionOf } from '../condition';
import { useRemotes } from '../useRemotes';
import { useRemoteWords } from '../useRemoteWords';

const open = (remoteId: string | null) => router.navigate(remoteId ? links.remote(remoteId) : links.remotes);

/** Solid, so that it stands out from Home's tinted icons. */
function LowBadge() {
  const { t } = useRemoteWords();
  return (
    <Column
      accessible
      role="img"
      aria-label={t('home.low')}
      padding={10}
      borderRadius="control"
      backgroundColor="battery"
    >
      <Icon icon={faBatteryQuarter} size={20} color="onAccent" />
    </Column>
  );
}

/** A remote that needs a battery, or needs the gate to hear it. */
function RemoteRow({ remote, unread }: { remote: Remote; unread: boolean }) {
  const { t, nameOf, stateOf } = useRemoteWords();
  const { needsBattery, pct, icon, tone } = useConditionOf()(remote);
  const type = remote.battery_type;
  const replace = type ? t('home.replaceWith', { type }) : t('home.replace');
  return (
    <AgendaCard
      title={pct === null ? nameOf(remote) : `${nameOf(remote)}:\u00a0${pct}%`}
      detail={needsBattery ? undefined : stateOf(remote)}
      status={{ tone, label: needsBattery ? replace : t('home.press') }}
      leading={needsBattery ? <LowBadge /> : <IconBadge icon={icon} tone={tone} />}
      unread={unread}
      onPress={() => open(remote.id)}
    />
  );
}

function AlertRow({ alert: { title, body, ref_id } }: { alert: Alert }) {
  return (
    <AgendaCard title={title} detail={body} leading={<LowBadge />} unread onPress={() => open(ref_id)} />
  );
}

/**
 * The way to the list, and under it one row for each remote that needs something. An unread alert's level may be older
 * than the list's, so the alert gets a row only when the list does not show its remote as low.
 */
export function RemotesHomeCard() {
  const { t } = useRemoteWords();
  const conditionOf = useConditionOf();
  const online = useOnline();
  const { data, isError } = useRemotes();
  const remotes = data ?? [];
  const unread = useUnread().here?.alerts.filter(({ type }) => type === 'remote_battery_low') ?? [];
  const newestAbout = (remoteId: string | null) => unread.find(({ ref_id }) => ref_id === remoteId);

  const low = remotes.filter((remote) => conditionOf(remote).needsBattery);
  const unmatched = unread.filter(
    (alert) => alert === newestAbout(alert.ref_id) && !low.some(({ id }) => id === alert.ref_id),
  );
  const toPress = remotes.filter((remote) => conditionOf(remote).needsPress && !newestAbout(remote.id));

  // Offline, Home already says that what it shows is a saved copy.
  const failed = isError && (online || !data);
  const lowCount = low.length + unmatched.length;
  const allOk = !failed && remotes.every((remote) => conditionOf(remote).name === 'ok');
  const count = t('home.count', { count: remotes.length });
  const noneLow = allOk ? t('home.allOk', { remotes: count }) : count;
  const summary = lowCount > 0 ? t('home.lowCount', { count: lowCount }) : noneLow;
  return (
    <Group>
      <AgendaCard
        title={t('title')}
        detail={remotes.length > 0 ? summary : undefined}
        status={failed ? { tone: 'warning', label: t('home.failed') } : undefined}
        leading={<IconBadge icon={faTowerBroadcast} />}
        onPress={() => open(null)}
      />
      {low.map((remote) => (
        <RemoteRow key={remote.id} remote={remote} unread={!!newestAbout(remote.id)} />
      ))}
      {unmatched.map((alert) => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
      {toPress.map((remote) => (
        <RemoteRow key={remote.id} remote={remote} unread={false} />
      ))}
    </Group>
  );
}
