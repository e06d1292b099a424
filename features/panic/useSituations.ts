import {
  alarmsQuery,
  isEnabled,
  refreshAlarms,
  type ResidentRecord,
  useAccount,
  useFrames,
  useOwnRecords,
  useResident,
} from '@concierge/client';
import { useOnline } from '@concierge/device';
import { minuteMs } from '@concierge/rules';
import { useQueries } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { useAttempts } from './attempts';
import { resumeAlarm, stopIfStored } from './delivery';
import { awaitsAnswer, type Situation, situationOf } from './situation';

export interface ResidentSituation extends Situation {
  resident: ResidentRecord;
}

export const SituationsContext = createContext<ResidentSituation[]>([]);

/** A waiting alarm is also asked about, since a dead socket would hide the operator's answer. */
const askAgainMs = 10_000;

/** An older reply no longer shows that nobody has answered. The app may have slept since. */
const currentForMs = 2 * askAgainMs;

/** The situation in each of the person's units, and that of anyone else who pressed Panic on this device. */
export function useWatchAlarms(): ResidentSituation[] {
  const { residents } = useAccount();
  const own = useOwnRecords();
  const attempts = useAttempts();
  const online = useOnline();
  const [tickedAt, setTickedAt] = useState(Date.now);
  const watched = residents.filter((record) => own.includes(record) || attempts[record.id]);
  const queries = useQueries({ queries: watched.map(({ id }) => alarmsQuery(id)) });

  const known = watched.map((resident, index) => {
    const { data: alarms = [], isError = false, dataUpdatedAt = 0 } = queries[index] ?? {};
    const now = Math.max(tickedAt, dataUpdatedAt);
    const connected = online && !isError && now - dataUpdatedAt < currentForMs;
    return { resident, alarms, attempt: attempts[resident.id], connected, now };
  });
  const situations = known.flatMap(({ resident, ...facts }) => {
    const situation = situationOf(facts);
    return situation ? { ...situation, resident } : [];
  });

  const isWaiting = situations.some(({ alarm }) => awaitsAnswer(alarm));
  useEffect(() => {
    const ticking = setInterval(() => setTickedAt(Date.now()), isWaiting ? 1_000 : minuteMs);
    const asking = isWaiting ? setInterval(() => void refreshAlarms(), askAgainMs) : undefined;
    return () => [ticking, asking].forEach((timer) => clearInterval(timer));
  }, [isWaiting]);
  useFrames(({ type }) => type === 'panic_status' && void refreshAlarms());
  useEffect(() => residents.filter(isEnabled).forEach((record) => void resumeAlarm(record)), [residents]);
  useEffect(() => known.forEach(({ resident, alarms }) => stopIfStored(resident.id, alarms)), [known]);
  return situations;
}

/** The situation in the chosen unit. */
export function useSituation(): Situation | undefined {
  const { id } = useResident();
  return use(SituationsContext).find(({ resident }) => resident.id === id);
}
