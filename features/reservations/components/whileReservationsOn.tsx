import { useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { EmptyState, Screen } from '@concierge/ui';
import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import type { ComponentType } from 'react';
import { strings } from '../strings';

/** A link can lead to a screen, or it can be open already, when the condominium turns reservations off. */
export function whileReservationsOn(Content: ComponentType) {
  return function ReservationsOrNotice() {
    const t = useStrings(strings);
    if (useResident().condominium.reservations_enabled) return <Content />;
    return (
      <Screen title={t('title')}>
        <EmptyState icon={faCalendarXmark} tone="muted" title={t('off.title')} body={t('off.body')} />
      </Screen>
    );
  };
}
