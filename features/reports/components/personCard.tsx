import type { VisitorTotals } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { formatMinutes, hasTimedVisits } from '@concierge/rules';
import { AgendaCard, Text } from '@concierge/ui';
import { strings } from '../strings';
import { useAttendance } from '../useAttendance';
import { TotalNotes } from './notes';

export function PersonCard({ person, onPress }: { person: VisitorTotals; onPress: () => void }) {
  const t = useStrings(strings);
  const { name, days, visits, minutes } = person;
  const figures = [t('days', { count: days }), t('visits', { count: visits })];
  if (hasTimedVisits(person)) figures.push(formatMinutes(minutes));
  const { label, tone, lastSeen } = useAttendance()(person);
  return (
    <AgendaCard title={name} detail={visits ? figures.join(' · ') : undefined} onPress={onPress}>
      <Text kind="detail">
        <Text kind="label" color={tone}>
          {label}
        </Text>
        {!!lastSeen && ` · ${lastSeen}`}
      </Text>
      <TotalNotes compact counts={person} />
    </AgendaCard>
  );
}
