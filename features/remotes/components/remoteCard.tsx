import type { Remote } from '@concierge/client';
import { links } from '@concierge/rules';
import { AgendaCard, Column, IconBadge, Row, StatusWord } from '@concierge/ui';
import { router } from 'expo-router';
import { useConditionOf } from '../condition';
import { useRemoteWords } from '../useRemoteWords';

export function RemoteCard({ remote }: { remote: Remote }) {
  const { t, when, nameOf, levelOf, stateOf } = useRemoteWords();
  const { name, tone, paint, icon, pct } = useConditionOf()(remote);
  const state = stateOf(remote);
  const seen = remote.last_seen ? t('seen', { when: when(remote.last_seen) }) : undefined;
  const details: Record<string, string> = {
    silent: t('lastLevel', { level: levelOf(remote) }),
    changed: t('unconfirmed'),
  };
  return (
    <AgendaCard
      title={nameOf(remote)}
      detail={details[name] ?? seen}
      leading={<IconBadge icon={icon} tone={tone} />}
      onPress={() => router.navigate(links.remote(remote.id))}
    >
      <StatusWord tone={tone} label={pct === null ? state : `${state} · ${pct}%`} />
      {pct !== null && (
        <Row
          aria-hidden
          height={6}
          marginTop={6}
          borderRadius="pill"
          backgroundColor="fill"
          overflow="hidden"
        >
          <Column width={`${pct}%`} height={6} borderRadius="pill" backgroundColor={paint} />
        </Row>
      )}
    </AgendaCard>
  );
}
