import { savedInstead, useListAccessLogsInfinite, useResident } from '@concierge/client';
import { common, useStrings } from '@concierge/i18n';
import {
  Chip,
  ChipRow,
  Column,
  DateFilter,
  List,
  Row,
  Screen,
  SearchField,
  useDates,
  useLoadedFilter,
  usePeriod,
} from '@concierge/ui';
import { faDoorOpen } from '@fortawesome/free-solid-svg-icons/faDoorOpen';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { DirectionFilter } from '../components/directionFilter';
import { EntryCard } from '../components/entryCard';
import { strings } from '../strings';
import { useEntryFilters } from '../useEntryFilters';

export function EntriesScreen() {
  const t = useStrings(strings);
  const shared = useStrings(common);
  const dates = useDates();
  const { moved_in_on } = useResident();
  const control = usePeriod();
  const filters = useEntryFilters();
  const wanted = { ...control.period, ...filters.params };
  const { isPending } = useListAccessLogsInfinite(wanted, { query: { meta: { saved: !wanted.person } } });
  const filter = useLoadedFilter(wanted, isPending);
  const query = useListAccessLogsInfinite(filter, {
    query: { enabled: false, meta: { saved: !filter.person } },
  });
  const { from, to, ...narrowing } = filter;
  const visitorName = query.data?.pages[0]?.items[0]?.person_name ?? t('oneVisitor');
  const linked = filter.name_only ? t('nameOnly') : filter.visitor_id && visitorName;
  return (
    <Screen title={t('title')} scroll={false}>
      <Row paddingHorizontal="margin" paddingBottom="tight" gap="gap">
        <Column flex={1}>
          <SearchField label={t('person')} value={filters.typed} onChange={filters.setTyped} />
        </Column>
        <DirectionFilter value={wanted.direction} onChange={filters.setDirection} />
      </Row>
      {!!linked && (
        <Column paddingHorizontal="margin">
          <ChipRow>
            <Chip selected icon={faXmark} label={linked} onPress={filters.clearLinked} />
          </ChipRow>
        </Column>
      )}
      <List
        query={query}
        resetKey={JSON.stringify(narrowing)}
        header={
          <DateFilter
            control={control}
            shown={filter}
            updating={query.isRefetching}
            historyFrom={moved_in_on}
            saved={savedInstead(query, '/access-logs')}
            onShowSaved={filters.clear}
          />
        }
        keyOf={({ id }) => id}
        dayOf={({ at }) => dates.dayOf(at)}
        renderItem={(entry) => <EntryCard {...entry} />}
        empty={{
          icon: faDoorOpen,
          ...(Object.values(narrowing).some(Boolean)
            ? {
                title: t('empty.filtered'),
                action: control.widen(filter) ?? { label: shared('clearFilters'), onPress: filters.clear },
              }
            : { title: t('empty.period'), body: t('empty.body'), action: control.widen(filter) }),
        }}
      />
    </Screen>
  );
}
