import { useStrings } from '@concierge/i18n';
import { links, maxFutureReservations } from '@concierge/rules';
import { Banner } from '@concierge/ui';
import { router } from 'expo-router';
import { strings } from '../strings';

export function LimitReached() {
  const t = useStrings(strings);
  return (
    <Banner
      tone="warning"
      message={t('limit.reached', { most: maxFutureReservations })}
      action={{ label: t('limit.see'), onPress: () => router.dismissTo(links.reservations) }}
    />
  );
}
