import { useListReservations } from '@concierge/client';
import { maxFutureReservations } from '@concierge/rules';
import { useNow } from '@concierge/ui';

/** Whether the resident is known to hold as many future reservations as they may. */
export function useAtLimit(): boolean {
  const now = useNow();
  const latest = useListReservations({ status: 'confirmed', limit: maxFutureReservations }).data?.items ?? [];
  return latest.filter(({ starts_at }) => Date.parse(starts_at) > now).length === maxFutureReservations;
}
