import { useListPackagesInfinite } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { List, Screen, useDates } from '@concierge/ui';
import { faBox } from '@fortawesome/free-solid-svg-icons/faBox';
import { router } from 'expo-router';
import { PackageCard } from '../components/packageCard';
import { strings } from '../strings';

export function PackagesScreen() {
  const t = useStrings(strings);
  const dates = useDates();
  return (
    <Screen title={t('title')} scroll={false}>
      <List
        query={useListPackagesInfinite()}
        keyOf={(parcel) => parcel.id}
        dayOf={(parcel) => dates.dayOf(parcel.received_at)}
        empty={{ icon: faBox, title: t('empty.title'), body: t('empty.body') }}
        renderItem={(parcel) => (
          <PackageCard
            parcel={parcel}
            time={dates.time(parcel.received_at)}
            onPress={() => router.navigate(links.package(parcel.id))}
          />
        )}
      />
    </Screen>
  );
}
