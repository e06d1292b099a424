import { useListReservationsInfinite } from '@concierge/client';
import { links } from '@concierge/rules';
import { AddButton, AgendaCard, List, Screen, useAddAction, useNow } from '@concierge/ui';
import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { router } from 'expo-router';
import { whileReservationsOn } from '../components/whileReservationsOn';
import { useReservationWords } from '../useReservationWords';

function Reservations() {
  const { t, dates, hoursOf, statusOf } = useReservationWords();
  const query = useListReservationsInfinite();
  const add = useAddAction(t('add'), links.newReservation);
  const now = useNow();
  return (
    <Screen title={t('title')} scroll={false} action={<AddButton {...add} />}>
      <List
        query={query}
        keyOf={({ id }) => id}
        dayOf={({ starts_at }) => dates.dayOf(starts_at)}
        renderItem={(reservation) => (
          <AgendaCard
            title={reservation.area_name}
            time={hoursOf(reservation)}
            status={statusOf(reservation, now)}
            onPress={() => router.navigate(links.reservation(reservation.id))}
          />
        )}
        empty={{ icon: faCalendarCheck, title: t('empty.title'), body: t('empty.body'), action: add }}
      />
    </Screen>
  );
}

export const ReservationsScreen = whileReservationsOn(Reservations);
