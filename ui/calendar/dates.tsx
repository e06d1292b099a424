import { common, useLanguage, useStrings } from '@concierge/i18n';
import {
  capitalize,
  type Day,
  daysBetween,
  type DayStyle,
  defaultTimeZone,
  formatDay,
  formatInstant,
  minuteMs,
  wallClock,
} from '@concierge/rules';
import memoize from 'memoize';
import QuickLRU from 'quick-lru';
import { createContext, use, useSyncExternalStore } from 'react';

/** The condominium's time zone, which the shell provides. */
export const TimeZoneContext = createContext(defaultTimeZone);

function everyMinute(tick: () => void) {
  const timer = setInterval(tick, minuteMs);
  return () => clearInterval(timer);
}

/** The time in milliseconds, to the minute. */
export function useNow(): number {
  return useSyncExternalStore(everyMinute, () => Math.floor(Date.now() / minuteMs) * minuteMs);
}

/** `Intl` is slow, and a list asks about each of its rows, and about the present minute, on every render. */
const read = memoize(wallClock, { cacheKey: String, cache: new QuickLRU({ maxSize: 10_000 }) });

const thisMinute = () => Math.floor(Date.now() / minuteMs) * minuteMs;

const nearDays = ['yesterday', 'today', 'tomorrow'] as const;

/** Dates and times in the reader's language and the condominium's zone. */
export function useDates() {
  const timeZone = use(TimeZoneContext);
  const language = useLanguage();
  const t = useStrings(common);
  const today = useSyncExternalStore(everyMinute, () => read(thisMinute(), timeZone).day);
  return {
    timeZone,
    today,
    dayOf: (instant: string) => read(instant, timeZone).day,
    /** `22:30` */
    time: (instant: string) => read(instant, timeZone).time,
    /** `10 Mar 2026, 22:30` */
    instant: (instant: string) => formatInstant(instant, timeZone, language),
    /** `10 March 2026` */
    day: (day: Day, style?: DayStyle) => formatDay(day, language, style),
    /** `Today`, `Yesterday` or `Tuesday, 10 March`, with the year when it is not this one. */
    relativeDay: (day: Day, style: DayStyle = { weekday: true }) => {
      const near = nearDays[daysBetween(today, day) + 1];
      const year = day.slice(0, 4) !== today.slice(0, 4);
      return near ? t(near) : capitalize(formatDay(day, language, { year, ...style }));
    },
  };
}
