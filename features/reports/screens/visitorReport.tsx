import { useGetVisitor, useResident } from '@concierge/client';
import { useLanguage, useStrings } from '@concierge/i18n';
import { DateFilter, List, Screen, useDates, usePeriod } from '@concierge/ui';
import { faUserClock } from '@fortawesome/free-solid-svg-icons/faUserClock';
import { useLocalSearchParams } from 'expo-router';
import { statusOfPerson } from '../components/personCard';
import { PersonSummary } from '../components/personSummary';
import { ShareReport } from '../components/shareReport';
import { VisitCard } from '../components/visitCard';
import { strings } from '../strings';
import { useLoadedReport, useVisitReport } from '../useVisitReport';

export function VisitorReportScreen() {
  const t = useStrings(strings);
  const language = useLanguage();
  const dates = useDates();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { moved_in_on } = useResident();
  const control = usePeriod();
  const filter = useLoadedReport({ ...control.period, visitor_id: id });
  const { summary, visits, firstPerson: person } = useVisitReport(filter);
  // A period in which they neither came nor were expected has no row to take the name from.
  const registration = useGetVisitor(id).data;
  const name = person?.name ?? registration?.name;
  return (
    <Screen
      title={name ?? t('visitorReport')}
      subtitle={person ? statusOfPerson(person, language).label : name && t('visitorReport')}
      scroll={false}
      action={!!name && <ShareReport filter={filter} view="visits" subject={name} />}
    >
      <List
        query={visits}
        header={
          <>
            <DateFilter control={control} shown={filter} historyFrom={moved_in_on} />
            {person && !!summary?.visits && <PersonSummary person={person} summary={summary} />}
          </>
        }
        keyOf={(visit) => visit.id}
        renderItem={(visit) => (
          <VisitCard
            visit={visit}
            title={dates.relativeDay(dates.dayOf(visit.arrived_at), { weekday: true, short: true })}
          />
        )}
        empty={{ icon: faUserClock, title: t('empty.visits'), action: control.widen(filter) }}
      />
    </Screen>
  );
}
