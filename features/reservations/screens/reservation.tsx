import { useReservation } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { Detail, Screen } from '@concierge/ui';
import { useLocalSearchParams } from 'expo-router';
import { ReservationFacts } from '../components/reservationFacts';
import { whileReservationsOn } from '../components/whileReservationsOn';
import { strings } from '../strings';

function OneReservation() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const t = useStrings(strings);
  const query = useReservation(id);
  return (
    <Screen title={query.data?.area_name ?? t('one')} subtitle={query.data && t('one')} scroll={false}>
      <Detail query={query}>{(reservation) => <ReservationFacts reservation={reservation} />}</Detail>
    </Screen>
  );
}

export const ReservationScreen = whileReservationsOn(OneReservation);
