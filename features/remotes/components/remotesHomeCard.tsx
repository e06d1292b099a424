import { links } from '@concierge/rules';
import { AgendaCard, Column, IconBadge } from '@concierge/ui';
import { faBatteryQuarter } from '@fortawesome/free-solid-svg-icons/faBatteryQuarter';
import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { router } from 'expo-router';
import { conditionOf, needsBattery } from '../condition';
import { useRemotes } from '../useRemotes';
import { useRemoteWords } from '../useRemoteWords';

/** Leads to the unit's remotes. It stands out for as long as one is low, whether or not its alert was read. */
export function RemotesHomeCard() {
  const { t, nameOf, levelOf } = useRemoteWords();
  const remotes = useRemotes().data ?? [];
  const low = remotes.filter(needsBattery);
  const open = () => router.push(links.remotes);

  const count = t('home.count', { count: remotes.length });
  const allOk = remotes.every((remote) => conditionOf(remote).name === 'ok');
  const summary = allOk ? t('home.allOk', { remotes: count }) : count;

  return low.length > 0 ? (
    <Column borderWidth={2} borderColor="battery" borderRadius={16}>
      <AgendaCard
        title={t('title')}
        detail={low.map((remote) => `${nameOf(remote)}: ${levelOf(remote)}`).join('\n')}
        status={{ tone: 'warning', label: t('home.low', { count: low.length }) }}
        leading={<IconBadge icon={faBatteryQuarter} tone="warning" />}
        onPress={open}
      />
    </Column>
  ) : (
    <AgendaCard
      title={t('title')}
      detail={remotes.length > 0 ? summary : undefined}
      leading={<IconBadge icon={faTowerBroadcast} />}
      onPress={open}
    />
  );
}
