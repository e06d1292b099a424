import { queryOptions } from '@tanstack/react-query';
import { accountPath, queryClient } from '../cache/queryClient';
import { listPanics, type PanicEvent } from '../generated';

export interface KnownAlarm extends PanicEvent {
  /** When this device first heard of it, by its own clock, which may be far from the server's. */
  heardAt: number;
}

// Under the account's key, alarms stay in memory and in the saved copy when the unit changes.
const keyOf = (residentId: string) => [accountPath, 'alarms', residentId];

const knownAlarms = (residentId: string) => queryClient.getQueryData<KnownAlarm[]>(keyOf(residentId)) ?? [];

const heard = (alarm: PanicEvent): KnownAlarm => ({
  ...alarm,
  heardAt: knownAlarms(alarm.resident_id).find(({ id }) => id === alarm.id)?.heardAt ?? Date.now(),
});

/** The latest alarms of one of the account's records, newest first. */
export const alarmsQuery = (residentId: string) =>
  queryOptions({
    queryKey: keyOf(residentId),
    queryFn: async ({ signal }) =>
      (await listPanics({ limit: 30 }, { residentId, timeout: 8_000 }, signal)).items.map(heard),
  });

/** Adds the alarm that the server has just stored, so that it shows even if the connection now drops. */
export function rememberAlarm(alarm: PanicEvent): void {
  const queryKey = keyOf(alarm.resident_id);
  // A fetch that is under way may have been answered before the alarm existed.
  void queryClient.cancelQueries({ queryKey });
  const others = knownAlarms(alarm.resident_id).filter(({ id }) => id !== alarm.id);
  queryClient.setQueriesData({ queryKey }, [heard(alarm), ...others]);
}

export async function refreshAlarms(): Promise<void> {
  await queryClient.invalidateQueries({ queryKey: [accountPath, 'alarms'] });
}
