import { savedInstead, useResident } from '@concierge/client';
import { links } from '@concierge/rules';
import { DateFilter, List, type PeriodControl } from '@concierge/ui';
import { faUserClock } from '@fortawesome/free-solid-svg-icons/faUserClock';
import { router } from 'expo-router';
import { refreshInside } from '../useInside';
import { type ReportView, useVisitReport } from '../useVisitReport';
import { useVisitWords } from '../useVisitWords';
import { EntriesLinks } from './entriesLinks';
import { InsideNow } from './insideNow';
import { ItemRow, keyOfItem } from './itemRow';
import { PeriodSummary } from './periodSummary';
import { ViewChoice } from './viewChoice';

interface VisitsTabProps {
  control: PeriodControl;
  view: ReportView;
  q?: string;
  searching: boolean;
  onEndSearch: () => void;
}

/** The views are rows of one list, so switching between them leaves the filter and the chart where they are. */
export function VisitsTab({ control, view, q, searching, onEndSearch }: VisitsTabProps) {
  const words = useVisitWords();
  const { t } = words;
  const { moved_in_on } = useResident();
  const { query, summary, filter } = useVisitReport({ ...control.period, view, q });
  const { linkTo } = control;
  const openEntries = (narrowing?: { name_only: 'true' }) =>
    router.navigate(linkTo(links.entries, { ...narrowing, ...(q && { person: q }) }));

  const header = (
    <>
      {!searching && <InsideNow />}
      <DateFilter
        control={control}
        shown={filter}
        updating={query.isRefetching}
        historyFrom={summary?.history_from ?? moved_in_on}
        cutByHistory={summary?.cut_by_history}
        saved={savedInstead(query, '/visit-records', { view })}
        onShowSaved={onEndSearch}
      />
      {summary && (
        <PeriodSummary summary={summary} period={filter} onNarrow={searching ? undefined : control.choose} />
      )}
      <ViewChoice view={view} onEntries={openEntries} />
    </>
  );
  return (
    <List
      // The totals hold for every view. The rows of the last one give way to a spinner.
      query={filter.view === view ? query : { data: undefined, error: null, refetch: query.refetch }}
      header={header}
      tallHeader
      onRefresh={refreshInside}
      resetKey={filter.q}
      keyOf={keyOfItem}
      renderItem={(item) => <ItemRow item={item} words={words} period={filter} />}
      empty={{
        icon: faUserClock,
        title: filter.q && view !== 'to-check' ? t('empty.named', { text: filter.q }) : t(`empty.${view}`),
        body: filter.from || filter.q || summary?.visits ? undefined : t('empty.visitsBody'),
        action: control.widen(filter),
      }}
      footer={summary && <EntriesLinks nameOnly={summary.name_only} onOpen={openEntries} />}
    />
  );
}
