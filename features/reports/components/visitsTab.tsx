import { savedInstead, useResident, type VisitorTotals, type VisitRecord } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { Card, DateFilter, Group, LinkRow, List, type PeriodControl, Column, useDates } from '@concierge/ui';
import { faUserClock } from '@fortawesome/free-solid-svg-icons/faUserClock';
import { router } from 'expo-router';
import { memo } from 'react';
import { strings } from '../strings';
import { type ReportView, useVisitReport, type VisitFilter } from '../useVisitReport';
import { PersonCard } from './personCard';
import { ReportTotals } from './totals';
import { ViewChoice } from './viewChoice';
import { VisitCard } from './visitCard';
import { VisitsChart } from './visitsChart';

type ReportItem = VisitRecord | VisitorTotals;

const isVisit = (row: ReportItem) => 'arrived_at' in row;

// Memoized like the header's parts, since a refresh in the background renders the tab twice more.
const ReportRow = memo(function ReportRow({ row, control }: { row: ReportItem; control: PeriodControl }) {
  const open = () => router.push(control.linkTo(links.visitorReport(row.visitor_id)));
  return isVisit(row) ? (
    <VisitCard visit={row} title={row.visitor_name} onPress={open} />
  ) : (
    <PersonCard person={row} onPress={open} />
  );
});

interface VisitsTabProps {
  control: PeriodControl;
  wanted: VisitFilter;
  view: ReportView;
  searching: boolean;
}

/** Both views are rows of one list, so switching between them leaves the filter and the chart where they are. */
export function VisitsTab({ control, wanted, view, searching }: VisitsTabProps) {
  const t = useStrings(strings);
  const dates = useDates();
  const { moved_in_on } = useResident();
  const { filter, summary, visits, people } = useVisitReport(wanted);
  const openEntries = () => router.push(control.linkTo(links.entries));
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
      keyOf={(row) => (isVisit(row) ? row.id : row.visitor_id)}
      dayOf={(row) => (isVisit(row) ? dates.dayOf(row.arrived_at) : undefined)}
      renderItem={(row) => <ReportRow row={row} control={control} />}
      empty={{
        icon: faUserClock,
        title: filter.q ? t('empty.named', { text: filter.q }) : t(`empty.${view}`),
        body: filter.from || filter.q ? undefined : t('empty.visitsBody'),
        action: control.widen(filter),
      }}
      footer={
        summary && (
          <Column paddingTop="inner">
            <Group>
              <LinkRow label={t('entries.label')} detail={t('entries.detail')} onPress={openEntries} />
            </Group>
          </Column>
        )
      }
    />
  );
}
