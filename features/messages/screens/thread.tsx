import { useListMessagesInfinite } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { senderRoles } from '@concierge/rules';
import { List, Screen, useDates } from '@concierge/ui';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { useLocalSearchParams } from 'expo-router';
import { MessageCard } from '../components/messageCard';
import { strings } from '../strings';

export function ThreadScreen() {
  const t = useStrings(strings);
  const dates = useDates();
  const params = useLocalSearchParams<{ role: string }>();
  const role = senderRoles.find((known) => known === params.role);
  const query = useListMessagesInfinite({ sender_role: role });
  return (
    <Screen title={role ? t(`roles.${role}`) : t('title')} subtitle={t('readOnly')} scroll={false}>
      <List
        query={query}
        keyOf={(message) => message.id}
        dayOf={(message) => dates.dayOf(message.sent_at)}
        renderItem={(message) => <MessageCard message={message} />}
        empty={{ icon: faEnvelope, title: t('empty.title'), body: t('empty.body') }}
      />
    </Screen>
  );
}
