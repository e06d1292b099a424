import type { Remote } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { useDates } from '@concierge/ui';
import { useConditionOf } from './condition';
import { strings } from './strings';

/** The wording that the remotes' screens share. */
export function useRemoteWords() {
  const t = useStrings(strings);
  const dates = useDates();
  const conditionOf = useConditionOf();
  const day = (instant: string) => dates.relativeDay(dates.dayOf(instant), { short: true });
  return {
    t,
    /** `Today` or `10 Mar` */
    day,
    /** `today, 22:30`, to follow other words. */
    when: (instant: string) =>
      `${day(instant).replace(/^./, (first) => first.toLowerCase())}, ${dates.time(instant)}`,
    nameOf: ({ label, serial }: Remote) => label || t('unnamed', { serial }),
    /** `Battery low`, or `No signal since 10 Mar` with the date kept on one line. */
    stateOf: (remote: Remote) =>
      t(`state.${conditionOf(remote).name}`, {
        day: remote.last_seen ? day(remote.last_seen).replaceAll(' ', '\u00a0') : '',
      }),
    /** `15%`, or the flag's word where there is no percentage. */
    levelOf: ({ battery_pct, low }: Pick<Remote, 'battery_pct' | 'low'>) =>
      battery_pct === null ? t(low ? 'chart.low' : 'chart.ok') : `${battery_pct}%`,
  };
}
