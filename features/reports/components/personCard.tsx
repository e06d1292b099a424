import type { VisitorTotals } from '@concierge/client';
import { useLanguage, useStrings } from '@concierge/i18n';
import {
  attendanceNames,
  formatMinutes,
  type Language,
  visitorStatusNames,
  visitStateNames,
} from '@concierge/rules';
import { AgendaCard, type Status, Text, useDates } from '@concierge/ui';
import { strings } from '../strings';

/** The most telling of: inside now, yet to come, did not come, and the state of the pass. */
export function statusOfPerson(
  { inside_now, attendance, status }: VisitorTotals,
  language: Language,
): Status {
  if (inside_now) return { label: visitStateNames.inside[language], tone: 'good' };
  if (attendance === 'came') return { label: visitorStatusNames[status][language], tone: 'muted' };
  return {
    label: attendanceNames[attendance][language],
    tone: attendance === 'expected' ? 'accent' : 'warning',
  };
}

const openVisits = ({ no_exit, inside_now }: VisitorTotals) => no_exit + inside_now;

/** Null when no visit has an exit, since "0 min" would be untrue. */
export const minutesOfPerson = (person: VisitorTotals) =>
  openVisits(person) < person.visits ? person.minutes : null;

export function LeftOutNote({ person }: { person: VisitorTotals }) {
  const t = useStrings(strings);
  const count = openVisits(person);
  return (
    count > 0 && minutesOfPerson(person) !== null && <Text kind="caption">{t('leftOut', { count })}</Text>
  );
}

export function PersonCard({ person, onPress }: { person: VisitorTotals; onPress: () => void }) {
  const t = useStrings(strings);
  const language = useLanguage();
  const dates = useDates();
  const { name, days, visits, last_arrived_at } = person;
  const minutes = minutesOfPerson(person);
  const figures = [t('days', { count: days }), t('visits', { count: visits })];
  if (minutes !== null) figures.push(formatMinutes(minutes));
  const { label, tone } = statusOfPerson(person, language);
  return (
    <AgendaCard title={name} detail={visits ? figures.join(' · ') : undefined} onPress={onPress}>
      <Text kind="detail">
        <Text kind="label" color={tone}>
          {label}
        </Text>
        {!!last_arrived_at && ` · ${t('lastVisit', { when: dates.instant(last_arrived_at) })}`}
      </Text>
      <LeftOutNote person={person} />
    </AgendaCard>
  );
}
