import { useMessage } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { Column, DayHeading, Detail, Group, LinkRow, Screen, useDates } from '@concierge/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { MessageCard } from '../components/messageCard';
import { strings } from '../strings';

export function MessageScreen() {
  const t = useStrings(strings);
  const dates = useDates();
  const query = useMessage(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      title={query.data ? t(`roles.${query.data.sender_role}`) : t('one')}
      subtitle={query.data && t('readOnly')}
      scroll={false}
    >
      <Detail query={query}>
        {(message) => (
          <>
            <Column gap="gap">
              <DayHeading day={dates.dayOf(message.sent_at)} />
              <MessageCard message={message} />
            </Column>
            <Group>
              <LinkRow
                label={t('thread')}
                onPress={() => router.navigate(links.thread(message.sender_role))}
              />
            </Group>
          </>
        )}
      </Detail>
    </Screen>
  );
}
