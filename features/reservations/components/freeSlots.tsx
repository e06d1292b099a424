import { type Slot, useListFreeSlots } from '@concierge/client';
import type { Day } from '@concierge/rules';
import { space } from '@concierge/theme';
import { Banner, Chip, Column, QueryFallback, Row, Subheading } from '@concierge/ui';
import { useReservationWords } from '../useReservationWords';

interface FreeSlotsProps {
  areaId: string;
  day: Day;
  chosen: Slot | null;
  onChoose: (slot: Slot) => void;
}

export function FreeSlots({ areaId, day, chosen, onChoose }: FreeSlotsProps) {
  const { t, dates } = useReservationWords();
  // An old copy would offer slots that have since been taken, so none is kept.
  const query = useListFreeSlots(areaId, { date: day }, { query: { gcTime: 0, meta: { saved: false } } });
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.items.length === 0) return <Banner tone="muted" message={t('slots.none')} />;
  return (
    <Column gap="tight">
      <Subheading>{t('slots.title')}</Subheading>
      <Row flexWrap="wrap" marginHorizontal={-space.tight}>
        {query.data.items.map((slot) => (
          <Column key={slot.starts_at} minWidth="25%" paddingHorizontal="tight">
            <Chip
              label={dates.time(slot.starts_at)}
              selected={slot.starts_at === chosen?.starts_at}
              onPress={() => onChoose(slot)}
            />
          </Column>
        ))}
      </Row>
    </Column>
  );
}
