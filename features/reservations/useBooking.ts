import {
  type CommonArea,
  createReservation,
  listFreeSlots,
  refreshLists,
  type Slot,
} from '@concierge/client';
import { useSaveForm } from '@concierge/forms';
import { useStrings } from '@concierge/i18n';
import { type Day, links } from '@concierge/rules';
import { asFailure, useDates, useNow } from '@concierge/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { strings } from './strings';

/** The slot is kept as it was shown, so that the server can refuse one that has changed since. */
const schema = z.object({ day: z.string(), slot: z.custom<Slot>().nullable() });

/** The chosen day and slot of an area, and the `form` that `SubmitButton` confirms them with. */
export function useBooking(area: CommonArea) {
  const t = useStrings(strings);
  // A refusal is about the slot that was sent, and goes when another is chosen.
  const [choseSinceTry, setChoseSinceTry] = useState(false);

  /** Drops a slot that was taken, and puts the new hours in the place of one whose length changed. */
  async function correctChoice(error: unknown, date: Day, sent: Slot) {
    const { code } = asFailure(error);
    if (code === 'slot_unavailable') form.setValue('slot', null);
    if (code !== 'length_changed') return;
    const { items } = await listFreeSlots(area.id, { date });
    form.setValue('slot', items.find(({ starts_at }) => starts_at === sent.starts_at) ?? null);
  }

  const form = useSaveForm({
    schema,
    defaultValues: { day: '', slot: null },
    link: links.bookArea(area.id),
    title: area.name,
    async save({ day, slot }, { request }): Promise<void> {
      setChoseSinceTry(false);
      const { starts_at, ends_at } = slot!;
      try {
        await createReservation({ area_id: area.id, starts_at, shown_ends_at: ends_at }, request);
      } catch (error) {
        await correctChoice(error, day, slot!);
        throw error;
      } finally {
        void refreshLists('/reservations', '/common-areas');
      }
    },
    done: t('slots.done'),
    leave: () => router.dismissTo(links.reservations),
    createdLink: links.reservation,
    // Nothing is typed here, and choosing again takes two taps.
    guard: false,
  });
  const [day, slot] = useWatch({ control: form.control, name: ['day', 'slot'] });
  // A draft, or a screen left open, can outlast the time that it holds.
  const now = useNow();
  const { today } = useDates();
  const hasPassed = slot ? Date.parse(slot.starts_at) <= now : !!day && day < today;

  return {
    day: day < today ? '' : day,
    slot: hasPassed ? null : slot,
    choose(chosenDay: Day, chosen: Slot | null) {
      if (form.busy) return;
      form.setValue('day', chosenDay);
      form.setValue('slot', chosen);
      setChoseSinceTry(true);
    },
    form: {
      ...form,
      failure: choseSinceTry || hasPassed ? undefined : form.failure,
      notice: hasPassed ? { message: t('slots.passed'), action: form.discard } : form.notice,
    },
  };
}
