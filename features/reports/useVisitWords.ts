import type { VisitRecord } from '@concierge/client';
import { useLanguage } from '@concierge/i18n';
import { capitalize, type CheckReason, checkReasonNames, type Day, formatMinutes } from '@concierge/rules';
import { type Status, useDates } from '@concierge/ui';
import { strings } from './strings';

export type VisitWords = ReturnType<typeof useVisitWords>;

export function useVisitWords() {
  const language = useLanguage();
  const t = strings[language];
  const dates = useDates();

  const shortDay = (day: Day, weekday = false) =>
    dates.day(day, { short: true, weekday, year: day.slice(0, 4) !== dates.today.slice(0, 4) });
  /** `08:00`, or `08:00 (5 Jul)` when that is not on the given day. */
  const timeOn = (day: Day, instant: string) => {
    const ownDay = dates.dayOf(instant);
    return ownDay === day ? dates.time(instant) : `${dates.time(instant)} (${shortDay(ownDay)})`;
  };

  return {
    t,
    language,
    dayOf: dates.dayOf,
    instant: dates.instant,
    today: dates.today,
    shortDay,
    timeOn,
    /** `Fri, 19 Jun` */
    weekdayAndDay: (day: Day) => capitalize(shortDay(day, true)),
    /** `08:00 – 16:00`, with `?` for an exit that the gate missed. */
    timesOn(day: Day, { arrived_at, left_at, state }: Pick<VisitRecord, 'arrived_at' | 'left_at' | 'state'>) {
      const arrival = timeOn(day, arrived_at);
      if (state === 'inside') return t('inside.since', { when: arrival });
      return `${arrival} – ${left_at ? timeOn(day, left_at) : '?'}`;
    },
    /** Why a day or a visit is to check, if it is. */
    doubtOf(reasons: CheckReason[]): Status | undefined {
      const label = reasons.map((reason) => checkReasonNames[reason][language]).join(' · ');
      return label ? { label, tone: 'warning' } : undefined;
    },
    /** `8 h`, or `5 h of 12 h` for a visit that lies partly outside the period. */
    lengthOf({ minutes, minutes_in_range: part }: VisitRecord) {
      if (minutes === null || part === null) return undefined;
      const whole = formatMinutes(minutes);
      return part === minutes ? whole : t('partOf', { part: formatMinutes(part), whole });
    },
  };
}
