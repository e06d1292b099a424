import type { Remote } from '@concierge/client';
import { links } from '@concierge/rules';
import { AgendaCard, Column, IconBadge } from '@concierge/ui';
import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { router } from 'expo-router';
import { needsBattery, useConditionOf } from '../condition';
import { useRemotes } from '../useRemotes';
import { useRemoteWords } from '../useRemoteWords';

/** Leads to the unit's remotes. It stands out for as long as one is low, whether or not its alert was read. */
export function RemotesHomeCard() {
  const { t, nameOf, levelOf, stateOf } = useRemoteWords();
  const conditionOf = useConditionOf();
  const remotes = useRemotes().data ?? [];
  const inCondition = (name: string) => remotes.filter((remote) => conditionOf(remote).name === name);
  const [low, silent] = [inCondition('low'), inCondition('silent')];
  const open = () => router.navigate(links.remotes);

  const worst = low[0] ?? silent[0];
  if (!worst) {
    const count = t('home.count', { count: remotes.length });
    const summary = inCondition('ok').length === remotes.length ? t('home.allOk', { remotes: count }) : count;
    return (
      <AgendaCard
        title={t('title')}
        detail={remotes.length > 0 ? summary : undefined}
        leading={<IconBadge icon={faTowerBroadcast} />}
        onPress={open}
      />
    );
  }

  const lineOf = (remote: Remote) =>
    `${nameOf(remote)}: ${needsBattery(remote) ? levelOf(remote) : stateOf(remote)}`;
  const advice =
    low.length > 0 ? t('home.low', { count: low.length }) : t('home.silent', { count: silent.length });
  return (
    <Column borderWidth={low.length > 0 ? 2 : 0} borderColor="battery" borderRadius={16}>
      <AgendaCard
        title={t('title')}
        detail={[...low, ...silent].map(lineOf).join('\n')}
        status={{ tone: 'warning', label: advice }}
        leading={<IconBadge icon={conditionOf(worst).icon} tone="warning" />}
        onPress={open}
      />
    </Column>
  );
}
