import type { Reservation, Slot } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { type Status, useDates } from '@concierge/ui';
import { strings } from './strings';

export function useReservationWords() {
  const t = useStrings(strings);
  const dates = useDates();
  return {
    t,
    dates,
    /** `18:00–22:00` */
    hoursOf: ({ starts_at, ends_at }: Slot) => `${dates.time(starts_at)}–${dates.time(ends_at)}`,
    statusOf({ status, ends_at }: Reservation, now: number): Status {
      const shown = status === 'confirmed' && Date.parse(ends_at) <= now ? 'ended' : status;
      return { label: t(`status.${shown}`), tone: shown === 'confirmed' ? 'good' : 'muted' };
    },
  };
}
