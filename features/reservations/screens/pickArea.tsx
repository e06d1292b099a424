import { useStrings } from '@concierge/i18n';
import { links, maxFutureReservations } from '@concierge/rules';
import { AgendaCard, List, Screen, Text } from '@concierge/ui';
import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { router } from 'expo-router';
import { LimitReached } from '../components/limitReached';
import { whileReservationsOn } from '../components/whileReservationsOn';
import { strings } from '../strings';
import { useAreas } from '../useAreas';
import { useAtLimit } from '../useAtLimit';

function PickArea() {
  const t = useStrings(strings);
  const query = useAreas();
  const atLimit = useAtLimit();
  return (
    <Screen title={t('areas.title')} subtitle={t('add')} scroll={false}>
      <List
        query={query}
        keyOf={({ id }) => id}
        renderItem={({ id, name, slot_hours, opens_hour, closes_hour }) => (
          <AgendaCard
            title={name}
            detail={t('areas.hours', { length: slot_hours, opens: opens_hour, closes: closes_hour })}
            onPress={() => router.navigate(links.bookArea(id))}
          />
        )}
        empty={{ icon: faCalendarXmark, title: t('areas.empty.title'), body: t('areas.empty.body') }}
        header={
          !!query.data?.length &&
          (atLimit ? (
            <LimitReached />
          ) : (
            <Text kind="detail" paddingHorizontal="tight">
              {t('limit.rule', { most: maxFutureReservations })}
            </Text>
          ))
        }
      />
    </Screen>
  );
}

export const PickAreaScreen = whileReservationsOn(PickArea);
