import { useStrings } from '@concierge/i18n';
import { Detail, EmptyState, Screen } from '@concierge/ui';
import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { useLocalSearchParams } from 'expo-router';
import { BookingForm } from '../components/bookingForm';
import { whileReservationsOn } from '../components/whileReservationsOn';
import { strings } from '../strings';
import { useAreas } from '../useAreas';

function BookArea() {
  const { areaId } = useLocalSearchParams<{ areaId: string }>();
  const t = useStrings(strings);
  const query = useAreas();
  const area = query.data?.find(({ id }) => id === areaId);
  if (area) return <BookingForm area={area} />;
  return (
    <Screen title={t('add')} scroll={false}>
      <Detail query={query}>{() => <EmptyState icon={faCalendarXmark} title={t('areas.unknown')} />}</Detail>
    </Screen>
  );
}

export const BookAreaScreen = whileReservationsOn(BookArea);
