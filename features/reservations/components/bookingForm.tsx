import type { CommonArea } from '@concierge/client';
import { addDays } from '@concierge/rules';
import { Calendar, Card, Page, Screen, SubmitButton, Text, useLargeText } from '@concierge/ui';
import { type ComponentRef, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';
import { useAtLimit } from '../useAtLimit';
import { useBooking } from '../useBooking';
import { useReservationWords } from '../useReservationWords';
import { FreeSlots } from './freeSlots';
import { LimitReached } from './limitReached';
import { SlotSummary } from './slotSummary';

export function BookingForm({ area }: { area: CommonArea }) {
  const { t, dates } = useReservationWords();
  const { day, slot, choose, form } = useBooking(area);
  const atLimit = useAtLimit();
  const page = useRef<ComponentRef<typeof ScrollView>>(null);
  const bringIntoView = ({ nativeEvent }: LayoutChangeEvent) =>
    page.current?.scrollTo({ y: nativeEvent.layout.y });
  // Large text in the footer would leave no room to choose another slot.
  const largeText = useLargeText();
  const summary = slot && <SlotSummary slot={slot} />;
  const footer = (
    <>
      {!largeText && summary}
      <SubmitButton form={form} label={t('slots.confirm')} disabled={!slot} />
    </>
  );
  return (
    <Screen
      title={area.name}
      subtitle={t('slots.length', { length: area.slot_hours })}
      scroll={false}
      footer={footer}
    >
      <Page ref={page}>
        {atLimit && !form.busy && <LimitReached />}
        <Card paddingVertical="tight">
          <Calendar
            selected={day}
            min={dates.today}
            max={addDays(dates.today, area.max_days_ahead)}
            onPick={(picked) => choose(picked, null)}
          />
        </Card>
        {day ? (
          <View key={day} onLayout={bringIntoView}>
            <FreeSlots areaId={area.id} day={day} chosen={slot} onChoose={(picked) => choose(day, picked)} />
          </View>
        ) : (
          <Text color="muted" textAlign="center">
            {t('slots.pickDay')}
          </Text>
        )}
        {largeText && summary}
      </Page>
    </Screen>
  );
}
