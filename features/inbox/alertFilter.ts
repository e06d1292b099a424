import type { AlertType } from '@concierge/rules';
import { useSession } from '@concierge/state';
import { create } from 'zustand';

export interface AlertFilter {
  type?: AlertType;
  unread?: 'true';
}

/** The inbox's chips. They live outside the screen, since Home and a change of unit clear them. */
export const useAlertFilter = create<AlertFilter>(() => ({}));

export const setAlertFilter = (filter: AlertFilter) => useAlertFilter.setState(filter, true);

useSession.subscribe(({ residentId }, before) => residentId !== before.residentId && setAlertFilter({}));
