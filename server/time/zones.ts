import type { Day } from '@concierge/rules';
import { LRUCache } from 'lru-cache';
import { DateTime, IANAZone } from 'luxon';
import type { CurrentResident } from '../context.ts';

export const isTimeZone = (name: string) =>
  /^(UTC|[A-Z][\w/+-]+\/[\w+-]+)$/.test(name) && IANAZone.isValidZone(name);

/** The instant of a text that passed `instantField`; one without an offset is local time in `zone`. */
export function resolveInstant(text: string, zone: string): Date {
  const iso = text.replace(' ', 'T');
  return /(Z|[+-]\d\d:\d\d)$/.test(iso) ? new Date(iso) : DateTime.fromISO(iso, { zone }).toJSDate();
}

/** Every report asks for the same few days, and working one out is slow. */
const dayStarts = new LRUCache<string, number, { day: Day; zone: string }>({
  max: 10_000,
  memoMethod: (_key, _stale, { context: { day, zone } }) => DateTime.fromISO(day, { zone }).toMillis(),
});

/** The first instant of a local day, which is not midnight on a day when summer time began. */
export function startOfDay(day: Day, zone: string): Date {
  return new Date(dayStarts.memo(`${day} ${zone}`, { context: { day, zone } }));
}

/** The instant from which a resident may see the unit's past. */
export const historyStart = ({ moved_in_on, time_zone }: CurrentResident) =>
  startOfDay(moved_in_on, time_zone);

/** Until then a resident can sign in, and sees nothing of the unit but what they registered themselves. */
export const hasMovedIn = (resident: CurrentResident, now: Date) => historyStart(resident) <= now;
