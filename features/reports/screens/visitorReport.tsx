import { savedInstead, useVisitor, useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { DateFilter, List, Screen, useDates, usePeriod } from '@concierge/ui';
import { faUserClock } from '@fortawesome/free-solid-svg-icons/faUserClock';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { EntriesLink } from '../components/entriesLink';
import { LoneExits } from '../components/loneExits';
import { PersonSummary } from '../components/personSummary';
import { ShareReport } from '../components/shareReport';
import { VisitCard } from '../components/visitCard';
import { strings } from '../strings';
import { useAttendance } from '../useAttendance';
import { useLoadedReport, useVisitReport } from '../useVisitReport';

/** A period in which they neither came nor were expected has no row to take the name from. */
function useName(id: string, inReport: string | undefined, isReportIn: boolean) {
  const [known, setKnown] = useState(inReport);
  if (inReport && inReport !== known) setKnown(inReport);
  const registration = useVisitor(id, isReportIn && !known).data;
  return known ?? registration?.name;
}

export function VisitorReportScreen() {
  const t = useStrings(strings);
  const dates = useDates();
  const attendanceOf = useAttendance();
  const { id: visitor_id } = useLocalSearchParams<{ id: string }>();
  const { moved_in_on } = useResident();
  const control = usePeriod();
  const filter = useLoadedReport({ ...control.period, visitor_id });
  const { summary, visits, firstPerson: person } = useVisitReport(filter);
  const name = useName(visitor_id, person?.name, !!summary);
  const came = person?.attendance === 'came';
  return (
    <Screen
      title={name ?? t('visitorReport')}
      subtitle={person ? attendanceOf(person).label : name && t('visitorReport')}
      scroll={false}
      action={summary && <ShareReport filter={filter} view="visits" subject={name ?? t('visitorReport')} />}
    >
      <List
        query={visits}
        header={
          <>
            <DateFilter
              control={control}
              shown={filter}
              historyFrom={summary?.history_from ?? moved_in_on}
              cutByHistory={summary?.cut_by_history}
              saved={savedInstead(visits, '/visit-records', { visitor_id })}
            />
            {came && summary && <PersonSummary person={person} summary={summary} />}
            <LoneExits
              days={summary?.lone_exit_days ?? []}
              onOpen={(day) =>
                router.navigate({ pathname: links.entries, params: { visitor_id, from: day, to: day } })
              }
            />
          </>
        }
        keyOf={(visit) => visit.id}
        renderItem={(visit) => (
          <VisitCard
            visit={visit}
            title={dates.relativeDay(dates.dayOf(visit.arrived_at), { weekday: true, short: true })}
          />
        )}
        empty={
          came
            ? undefined
            : {
                icon: faUserClock,
                title: t(person?.attendance === 'no_exit' ? 'empty.noArrival' : 'empty.visits'),
                body: person?.attendance === 'no_exit' ? t('empty.noArrivalBody') : undefined,
                action: control.widen(filter),
              }
        }
        footer={
          came && (
            <EntriesLink
              detail={t('entries.ofPerson')}
              onPress={() => router.navigate(control.linkTo(links.entries, { visitor_id }))}
            />
          )
        }
      />
    </Screen>
  );
}
