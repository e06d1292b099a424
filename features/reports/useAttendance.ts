import type { VisitorTotals } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { useLanguage, useStrings } from '@concierge/i18n';
import { attendanceNames, enteredNote, visitorStatusNames, visitStateNames } from '@concierge/rules';
import { type Status, useDates } from '@concierge/ui';
import { strings } from './strings';

/** Offline, "now" would claim more than a saved copy knows. */
export function useInsideStatus(): Status {
  const t = useStrings(strings);
  const language = useLanguage();
  return useOnline()
    ? { label: visitStateNames.inside[language], tone: 'good' }
    : { label: t('inside.whenSaved'), tone: 'muted' };
}

/** Words for what a person did in the period: a status, and when they were last seen. */
export function useAttendance() {
  const t = useStrings(strings);
  const language = useLanguage();
  const dates = useDates();
  const inside = useInsideStatus();
  return (person: VisitorTotals): Status & { lastSeen?: string } => {
    const { attendance, last_arrived_at, last_lone_exit_at } = person;
    if (attendance === 'no_exit' && last_arrived_at)
      return { label: enteredNote(dates.instant(last_arrived_at), language), tone: 'warning' };
    if (attendance !== 'came')
      return {
        label: attendanceNames[attendance][language],
        tone: attendance === 'expected' ? 'accent' : 'warning',
      };
    if (!last_arrived_at)
      return {
        label: attendanceNames.came[language],
        tone: 'muted',
        lastSeen: last_lone_exit_at ? t('lastExit', { when: dates.instant(last_lone_exit_at) }) : undefined,
      };
    const pass: Status = { label: visitorStatusNames[person.status][language], tone: 'muted' };
    return {
      ...(person.inside_now ? inside : pass),
      lastSeen: t('lastVisit', { when: dates.instant(last_arrived_at) }),
    };
  };
}
