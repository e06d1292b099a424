import { cancelReservation, refreshLists, type Reservation } from '@concierge/client';
import { canCancel, capitalize } from '@concierge/rules';
import { ConfirmButton, Group, StatusWord, useNow, ValueRow } from '@concierge/ui';
import { useReservationWords } from '../useReservationWords';

export function ReservationFacts({ reservation }: { reservation: Reservation }) {
  const { t, dates, hoursOf, statusOf } = useReservationWords();
  const { id, status, starts_at, cancel_until } = reservation;
  const now = useNow();
  const upcoming = status === 'confirmed' && now < Date.parse(starts_at);
  const cancellable = upcoming && canCancel(reservation, now);
  const cutoff = t(cancellable ? 'cancel.until' : 'cancel.tooLate', { when: dates.instant(cancel_until) });
  return (
    <>
      <Group note={upcoming ? cutoff : undefined}>
        <ValueRow label={t('field.status')} value={<StatusWord {...statusOf(reservation, now)} />} />
        <ValueRow
          label={t('field.date')}
          value={capitalize(dates.day(dates.dayOf(starts_at), { weekday: true }))}
        />
        <ValueRow label={t('field.time')} value={hoursOf(reservation)} />
      </Group>
      {cancellable && (
        <ConfirmButton
          label={t('cancel.label')}
          question={{
            title: t('cancel.title'),
            body: t('cancel.body'),
            action: t('cancel.label'),
            dismiss: t('cancel.keep'),
          }}
          onConfirm={() => cancelReservation(id).finally(() => refreshLists('/reservations'))}
          done={t('cancel.done')}
        />
      )}
    </>
  );
}
