import { savedInstead, useListIncidentReportsInfinite } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { AgendaCard, DateFilter, List, type PeriodControl, useDates, useLoadedFilter } from '@concierge/ui';
import { faClipboardCheck } from '@fortawesome/free-solid-svg-icons/faClipboardCheck';
import { strings } from '../strings';

export function IncidentsTab({ control }: { control: PeriodControl }) {
  const t = useStrings(strings);
  const dates = useDates();
  const period = useLoadedFilter(control.period, useListIncidentReportsInfinite(control.period).isPending);
  const query = useListIncidentReportsInfinite(period, { query: { enabled: false } });
  return (
    <List
      query={query}
      header={
        <DateFilter
          control={control}
          shown={period}
          updating={query.isRefetching}
          saved={savedInstead(query, '/incident-reports')}
        />
      }
      keyOf={({ id }) => id}
      dayOf={({ occurred_at }) => dates.dayOf(occurred_at)}
      renderItem={({ title, body, occurred_at }) => (
        <AgendaCard title={title} detail={body} time={dates.time(occurred_at)} />
      )}
      empty={{
        icon: faClipboardCheck,
        title: t('empty.incidents'),
        body: t('empty.incidentsBody'),
        action: control.widen(period),
      }}
    />
  );
}
