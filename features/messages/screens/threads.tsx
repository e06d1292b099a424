import { useListThreads } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { AgendaCard, IconBadge, List, Screen, useDates } from '@concierge/ui';
import { faBellConcierge } from '@fortawesome/free-solid-svg-icons/faBellConcierge';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import { faUserTie } from '@fortawesome/free-solid-svg-icons/faUserTie';
import { router } from 'expo-router';
import { strings } from '../strings';

const icons = { manager: faUserTie, janitor: faScrewdriverWrench, doorman: faBellConcierge };

export function ThreadsScreen() {
  const t = useStrings(strings);
  const dates = useDates();
  return (
    <Screen title={t('title')} scroll={false}>
      <List
        query={useListThreads()}
        keyOf={(latest) => latest.sender_role}
        empty={{ icon: faEnvelope, title: t('empty.title'), body: t('empty.body') }}
        renderItem={({ sender_role, subject, sent_at, unread }) => (
          <AgendaCard
            title={t(`roles.${sender_role}`)}
            detail={subject}
            detailLines={2}
            time={dates.relativeDay(dates.dayOf(sent_at), { short: true })}
            unread={unread}
            leading={<IconBadge icon={icons[sender_role]} />}
            onPress={() => router.navigate(links.thread(sender_role))}
          />
        )}
      />
    </Screen>
  );
}
