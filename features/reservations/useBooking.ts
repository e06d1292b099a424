import { refreshLists, type Slot, useCreateReservation, useIdempotencyKey } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { explainFailure, toast } from '@concierge/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { strings } from './strings';

/** The chosen slot of an area, and the `form` that `SubmitButton` confirms it with. */
export function useBooking(areaId: string) {
  const t = useStrings(strings);
  const [slot, setSlot] = useState<Slot>();
  const { idempotencyKey } = useIdempotencyKey();
  const { mutate, reset, isPending, error } = useCreateReservation({
    request: { idempotencyKey },
    mutation: { onSettled: () => void refreshLists('/reservations', '/common-areas') },
  });

  const submit = () =>
    slot &&
    mutate(
      { data: { area_id: areaId, starts_at: slot.starts_at } },
      {
        onSuccess() {
          toast.done(t('slots.done'));
          router.dismissTo(links.reservations);
        },
        onError: ({ code }) => code === 'slot_unavailable' && setSlot(undefined),
      },
    );

  return {
    slot,
    choose(chosen?: Slot) {
      if (isPending) return;
      reset();
      setSlot(chosen);
    },
    form: {
      submit,
      busy: isPending,
      failure: error ? (error.fields.starts_at ?? explainFailure(error)) : undefined,
    },
  };
}
