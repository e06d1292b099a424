import type { Remote } from '@concierge/client';
import { links } from '@concierge/rules';
import { AgendaCard, Column, IconBadge, Row, StatusWord } from '@concierge/ui';
import { router } from 'expo-router';
import { conditionOf } from '../condition';
import { useRemoteWords } from '../useRemoteWords';

export function RemoteCard({ remote }: { remote: Remote }) {
  const { t, when, nameOf } = useRemoteWords();
  const { name, tone, paint, icon } = conditionOf(remote);
  const { battery_pct: pct, last_seen } = remote;
  const state = t(`state.${name}`);
  return (
    <AgendaCard
      title={nameOf(remote)}
      detail={last_seen ? t('seen', { when: when(last_seen) }) : undefined}
      leading={<IconBadge icon={icon} tone={tone} />}
      onPress={() => router.push(links.remote(remote.id))}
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
