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

/** How often the inbox has been sent back to its top. */
export const useInboxResets = create(() => 0);

/** Shows every alert, from the newest. */
export function resetInbox(): void {
  setAlertFilter({});
  useInboxResets.setState((count) => count + 1);
}

useSession.subscribe(({ residentId }, before) => residentId !== before.residentId && resetInbox());
