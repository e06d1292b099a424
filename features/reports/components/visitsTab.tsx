import { savedInstead, useResident, type VisitorTotals, type VisitRecord } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { Card, DateFilter, Group, LinkRow, List, type PeriodControl, Column, useDates } from '@concierge/ui';
import { faUserClock } from '@fortawesome/free-solid-svg-icons/faUserClock';
import { router } from 'expo-router';
import { memo, useCallback } from 'react';
import { strings } from '../strings';
import { type ReportView, useLoadedReport, useVisitReport, type VisitFilter } from '../useVisitReport';
import { PersonCard } from './personCard';
import { ReportTotals } from './totals';
import { ViewChoice } from './viewChoice';
import { VisitCard } from './visitCard';
import { VisitsChart } from './visitsChart';

type ReportItem = VisitRecord | VisitorTotals;

const isVisit = (row: ReportItem) => 'arrived_at' in row;
const keyOf = (row: ReportItem) => (isVisit(row) ? row.id : row.visitor_id);

const EntriesLink = memo(function EntriesLink({ onPress }: { onPress: () => void }) {
  const t = useStrings(strings);
  return (
    <Column paddingTop="inner">
      <Group>
        <LinkRow label={t('entries.label')} detail={t('entries.detail')} onPress={onPress} />
      </Group>
    </Column>
  );
});

interface ReportProps {
  control: PeriodControl;
  filter: VisitFilter;
  view: ReportView;
  searching: boolean;
}

/** Both views are rows of one list, so switching between them leaves the filter and the chart where they are. */
const Report = memo(function Report({ control, filter, view, searching }: ReportProps) {
  const t = useStrings(strings);
  const dates = useDates();
  const { moved_in_on } = useResident();
  const { summary, visits, people } = useVisitReport(filter);
  const { linkTo } = control;
  const openEntries = useCallback(() => router.navigate(linkTo(links.entries)), [linkTo]);
  const dayOf = useCallback(
    (row: ReportItem) => (isVisit(row) ? dates.dayOf(row.arrived_at) : undefined),
    [dates],
  );
  const renderItem = useCallback(
    (row: ReportItem) => {
      const open = () => router.navigate(linkTo(links.visitorReport(row.visitor_id)));
      return isVisit(row) ? (
        <VisitCard visit={row} title={row.visitor_name} onPress={open} />
      ) : (
        <PersonCard person={row} onPress={open} />
      );
    },
    [linkTo],
  );

  const header = (
    <>
      <DateFilter
        control={control}
        shown={filter}
        historyFrom={moved_in_on}
        saved={savedInstead(visits, '/visit-records')}
      />
      {!!summary?.visits && (
        <Card gap="inner" paddingVertical="inner">
          <ReportTotals summary={summary} />
          {!searching && <VisitsChart period={filter} days={summary.days} onNarrow={control.choose} />}
        </Card>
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
      footer={summary && <EntriesLink onPress={openEntries} />}
    />
  );
});

/** Apart from the report, which so does not render again as each part of the next one arrives. */
export function VisitsTab({ filter, ...props }: ReportProps) {
  return <Report {...props} filter={useLoadedReport(filter)} />;
}
