import { type Alert, useListAlertsInfinite, useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { AgendaCard, IconBadge, List, Screen, type Status, useDates, useMoveInNotice } from '@concierge/ui';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faInbox } from '@fortawesome/free-solid-svg-icons/faInbox';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { setAlertFilter, useAlertFilter, useInboxResets } from '../alertFilter';
import { AlertBadge } from '../components/alertBadge';
import { AlertFilters } from '../components/alertFilters';
import { InboxLinks } from '../components/inboxLinks';
import { MarkAllRead } from '../components/markAllRead';
import { OtherUnits } from '../components/otherUnits';
import { strings } from '../strings';
import { useOpenAlert } from '../useOpenAlert';

export function InboxScreen() {
  const t = useStrings(strings);
  const dates = useDates();
  const open = useOpenAlert();
  const filter = useAlertFilter();
  const query = useListAlertsInfinite(filter);
  const newest = query.data?.pages[0]?.items[0];
  const notice = useMoveInNotice(useResident().moved_in_on);

  // A list that is hidden cannot be scrolled, so a reset waits for this screen to show.
  const resets = useInboxResets();
  const [shownResets, setShownResets] = useState(resets);
  if (useIsFocused() && shownResets !== resets) setShownResets(resets);

  // An alert that stands again keeps its place in the list, but its words are of this later time.
  const sinceOf = ({ stood_again_at: at, settled_at }: Alert): Status | undefined =>
    at && !settled_at ? { tone: 'warning', label: t('since', { when: dates.instant(at) }) } : undefined;

  const empty =
    filter.type || filter.unread
      ? {
          title: t('noMatch.title'),
          body: t('noMatch.body'),
          action: { label: t('noMatch.action'), onPress: () => setAlertFilter({}) },
        }
      : { title: t('empty.title'), body: notice ?? t('empty.body') };

  return (
    <Screen large title={t('title')} scroll={false}>
      <List
        query={query}
        resetKey={String(shownResets)}
        keyOf={(alert) => alert.id}
        dayOf={(alert) => dates.dayOf(alert.created_at)}
        empty={{ icon: faInbox, ...empty }}
        header={
          <>
            <InboxLinks />
            <OtherUnits />
            <AlertFilters />
            {newest && <MarkAllRead upTo={newest.created_at} type={filter.type} />}
          </>
        }
        renderItem={(alert) => (
          <AgendaCard
            title={alert.title}
            detail={alert.body}
            time={dates.time(alert.created_at)}
            status={sinceOf(alert)}
            unread={!alert.read_at}
            leading={
              alert.settled_at ? <IconBadge icon={faCheck} tone="good" /> : <AlertBadge type={alert.type} />
            }
            onPress={() => open(alert)}
          />
        )}
      />
    </Screen>
  );
}
