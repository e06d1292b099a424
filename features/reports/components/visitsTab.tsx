import { savedInstead, useResident, type VisitorTotals, type VisitRecord } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { DateFilter, List, type PeriodControl, useDates } from '@concierge/ui';
import { faUserClock } from '@fortawesome/free-solid-svg-icons/faUserClock';
import { router } from 'expo-router';
import { strings } from '../strings';
import { type ReportView, useLoadedReport, useVisitReport, type VisitFilter } from '../useVisitReport';
import { EntriesLink } from './entriesLink';
import { InsideNow, InsideUnknown } from './insideNow';
import { PeriodSummary } from './periodSummary';
import { PersonCard } from './personCard';
import { ViewChoice } from './viewChoice';
import { VisitCard } from './visitCard';

type ReportItem = VisitRecord | VisitorTotals;

const isVisit = (row: ReportItem) => 'arrived_at' in row;
const keyOf = (row: ReportItem) => (isVisit(row) ? row.id : row.person_id);

interface VisitsTabProps {
  control: PeriodControl;
  filter: VisitFilter;
  view: ReportView;
  searching: boolean;
  onEndSearch: () => void;
}

/** Both views are rows of one list, so switching between them leaves the filter and the chart where they are. */
export function VisitsTab({ control, filter: wanted, view, searching, onEndSearch }: VisitsTabProps) {
  const t = useStrings(strings);
  const dates = useDates();
  const { moved_in_on } = useResident();
  const filter = useLoadedReport(wanted);
  const { summary, savedAt, visits, people } = useVisitReport(filter);
  const { linkTo } = control;
  const openEntries = (narrowing?: { name_only: 'true' }) =>
    router.navigate(linkTo(links.entries, { ...narrowing, ...(filter.q && { person: filter.q }) }));
  const dayOf = (row: ReportItem) => (isVisit(row) ? dates.dayOf(row.arrived_at) : undefined);
  const renderItem = (row: ReportItem) => {
    const open = () => router.navigate(linkTo(links.visitorReport(row.person_id)));
    return isVisit(row) ? (
      <VisitCard visit={row} title={row.visitor_name} onPress={open} />
    ) : (
      <PersonCard person={row} onPress={open} />
    );
  };

  const header = (
    <>
      {!summary && !filter.q && <InsideUnknown loading={!visits.error} />}
      {/* A search narrows this too, and "nobody" would then be untrue. */}
      {summary && !(filter.q && summary.inside_now === 0) && (
        <InsideNow
          inside={summary.inside}
          savedAt={savedAt}
          onOpen={(id) => router.navigate(linkTo(links.visitorReport(id)))}
        />
      )}
      <DateFilter
        control={control}
        shown={filter}
        historyFrom={summary?.history_from ?? moved_in_on}
        cutByHistory={summary?.cut_by_history}
        saved={savedInstead(visits, '/visit-records')}
        onShowSaved={onEndSearch}
      />
      {summary && (
        <PeriodSummary
          summary={summary}
          period={filter}
          onNarrow={searching ? undefined : control.choose}
          onNameOnly={() => openEntries({ name_only: 'true' })}
        />
      )}
      <ViewChoice view={view} onEntries={openEntries} />
    </>
  );
  return (
    <List<ReportItem>
      query={view === 'visits' ? visits : people}
      header={header}
      searchKey={filter.q}
      keyOf={keyOf}
      dayOf={dayOf}
      renderItem={renderItem}
      empty={{
        icon: faUserClock,
        title: filter.q ? t('empty.named', { text: filter.q }) : t(`empty.${view}`),
        body: filter.from || filter.q ? undefined : t('empty.visitsBody'),
        action: control.widen(filter),
      }}
      footer={summary && <EntriesLink detail={t('entries.detail')} onPress={openEntries} />}
    />
  );
}
