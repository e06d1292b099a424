import { type Slot, useListFreeSlots } from '@concierge/client';
import type { Day } from '@concierge/rules';
import { Banner, Chip, Column, QueryFallback, Row, Subheading } from '@concierge/ui';
import { useReservationWords } from '../useReservationWords';

interface FreeSlotsProps {
  areaId: string;
  day: Day;
  chosen?: Slot;
  onChoose: (slot: Slot) => void;
}

export function FreeSlots({ areaId, day, chosen, onChoose }: FreeSlotsProps) {
  const { t, hoursOf } = useReservationWords();
  // Yesterday's free slots would only mislead, so none are kept.
  const query = useListFreeSlots(areaId, { date: day }, { query: { gcTime: 0, meta: { saved: false } } });
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.items.length === 0) return <Banner tone="muted" message={t('slots.none')} />;
  return (
    <Column gap="tight">
      <Subheading>{t('slots.title')}</Subheading>
      <Row flexWrap="wrap" columnGap="gap">
        {query.data.items.map((slot) => (
          <Chip
            key={slot.starts_at}
            label={hoursOf(slot)}
            selected={slot.starts_at === chosen?.starts_at}
            onPress={() => onChoose(slot)}
          />
        ))}
      </Row>
    </Column>
  );
}
