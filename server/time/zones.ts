import type { Day } from '@concierge/rules';
import { LRUCache } from 'lru-cache';
import { DateTime, IANAZone } from 'luxon';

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
