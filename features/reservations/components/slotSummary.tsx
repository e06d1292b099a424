import type { Slot } from '@concierge/client';
import { canCancel } from '@concierge/rules';
import { Column, Text, useNow } from '@concierge/ui';
import { useReservationWords } from '../useReservationWords';

/** What is about to be booked, and until when that can be undone. */
export function SlotSummary({ slot }: { slot: Slot }) {
  const { t, dates, hoursOf } = useReservationWords();
  const undoable = canCancel(slot, useNow());
  return (
    <Column paddingHorizontal="tight" aria-live="polite">
      <Text kind="title">{`${dates.relativeDay(dates.dayOf(slot.starts_at), { weekday: true, short: true })} · ${hoursOf(slot)}`}</Text>
      <Text kind="detail" color={undoable ? 'muted' : 'warning'}>
        {undoable ? t('cancel.until', { when: dates.instant(slot.cancel_until) }) : t('slots.final')}
      </Text>
    </Column>
  );
}
