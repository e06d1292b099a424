import { savedInstead, useListAccessLogsInfinite, useResident } from '@concierge/client';
import { common, useStrings } from '@concierge/i18n';
import type { Direction } from '@concierge/rules';
import {
  Column,
  DateFilter,
  List,
  Row,
  Screen,
  SearchField,
  useDates,
  useLoadedFilter,
  usePeriod,
  useSettledText,
} from '@concierge/ui';
import { faDoorOpen } from '@fortawesome/free-solid-svg-icons/faDoorOpen';
import { useState } from 'react';
import { DirectionFilter } from '../components/directionFilter';
import { EntryCard } from '../components/entryCard';
import { strings } from '../strings';

export function EntriesScreen() {
  const t = useStrings(strings);
  const shared = useStrings(common);
  const dates = useDates();
  const { moved_in_on } = useResident();
  const control = usePeriod();
  const [typed, setTyped] = useState('');
  const [direction, setDirection] = useState<Direction>();
  const wanted = {
    ...control.period,
    person: useSettledText(typed) || undefined,
    direction,
  };
  const { isPending } = useListAccessLogsInfinite(wanted, { query: { meta: { saved: !wanted.person } } });
  const filter = useLoadedFilter(wanted, isPending);
  const query = useListAccessLogsInfinite(filter, {
    query: { enabled: false, meta: { saved: !filter.person } },
  });
  const clear = () => {
    setTyped('');
    setDirection(undefined);
  };
  return (
    <Screen title={t('title')} scroll={false}>
      <Row paddingHorizontal="margin" paddingBottom="tight" gap="gap">
        <Column flex={1}>
          <SearchField label={t('person')} value={typed} onChange={setTyped} />
        </Column>
        <DirectionFilter value={direction} onChange={setDirection} />
      </Row>
      <List
        query={query}
        searchKey={`${filter.direction} ${filter.person}`}
        header={
          <DateFilter
            control={control}
            shown={filter}
            historyFrom={moved_in_on}
            saved={savedInstead(query, '/access-logs')}
          />
        }
        keyOf={({ id }) => id}
        dayOf={({ at }) => dates.dayOf(at)}
        renderItem={(entry) => <EntryCard {...entry} />}
        empty={{
          icon: faDoorOpen,
          ...(filter.person || filter.direction
            ? {
                title: t('empty.filtered'),
                action: control.widen(filter) ?? { label: shared('clearFilters'), onPress: clear },
              }
            : { title: t('empty.period'), body: t('empty.body'), action: control.widen(filter) }),
        }}
      />
    </Screen>
  );
}
