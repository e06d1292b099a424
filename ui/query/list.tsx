import { useRefreshOnReturn } from '@concierge/navigation';
import type { Day } from '@concierge/rules';
import { space } from '@concierge/theme';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { DayHeading } from '../content/agenda';
import { Column } from '../base/layout';
import { EmptyState, type EmptyStateProps, LoadingState } from '../feedback/states';
import { itemsOf, type ListData, type ListRow, listRows } from './listRows';
import { QueryFallback } from './queryFallback';
import { CutNotice, SavedDataBanner, usePullToRefresh } from './queryParts';
import { type QueryState, useQueryView } from './queryState';

export interface ListQuery<Item> extends QueryState<ListData<Item>> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface ListProps<Item> {
  query: ListQuery<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Puts the items under day headings. */
  dayOf?: (item: Item) => Day | undefined;
  /** Scrolls with the list and shows in every state: filters, totals. */
  header?: ReactNode;
  /** For a header with a filter. Until a scroll, about one row is drawn out of sight, so a change is quick. */
  tallHeader?: boolean;
  /** Under the last item. */
  footer?: ReactNode;
  /** Leave it out only where the header already tells the whole story. */
  empty: EmptyStateProps | undefined;
  /** When it changes, as for a new search, the list goes back to its top. */
  resetKey?: string;
  /** Refreshes what the header shows, on a pull and on a return to the screen. */
  onRefresh?: () => Promise<unknown>;
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.gap },
  laterDay: { paddingBottom: space.gap, paddingTop: space.inner },
});

const keyOfRow = ({ key }: ListRow<unknown>) => key;
const kindOfRow = ({ kind }: ListRow<unknown>) => kind;

/**
 * Fetches the next page once the last row is near. FlashList says so only once for the same rows, so that is
 * remembered: a page that could not be fetched then is fetched as soon as it can be.
 */
function useNextPage<Item>(query: ListQuery<Item>, lastRowKey: string | undefined): () => void {
  const { hasNextPage, isFetching, error, fetchNextPage } = query;
  const { offline } = useQueryView(query);
  const [reachedKey, setReachedKey] = useState<string>();
  const isAtEnd = lastRowKey !== undefined && lastRowKey === reachedKey;
  // A page asked for during a refetch would cancel it, and one asked for after a failure would loop.
  const shouldFetch = isAtEnd && hasNextPage && !isFetching && !error && !offline;
  useEffect(() => {
    if (shouldFetch) void fetchNextPage?.();
  }, [shouldFetch, fetchNextPage]);
  return () => setReachedKey(lastRowKey);
}

/** A hook of its own, so that the compiler keeps the rows while the data is the same, and FlashList leaves them alone. */
function useRows<Item>(
  data: ListData<Item> | undefined,
  keyOf: ListProps<Item>['keyOf'],
  dayOf: ListProps<Item>['dayOf'],
) {
  'use memo';
  const rows = listRows(itemsOf(data), keyOf, dayOf);
  return { rows, lastKey: rows.at(-1)?.key };
}

/** The scaffold of every list. Goes inside `<Screen scroll={false}>`. */
export function List<Item>({
  query,
  keyOf,
  renderItem,
  dayOf,
  header,
  tallHeader,
  footer,
  empty,
  resetKey,
  onRefresh,
}: ListProps<Item>) {
  const { data, offline } = useQueryView(query);
  const refreshControl = usePullToRefresh(() => Promise.all([query.refetch(), onRefresh?.()]));
  useRefreshOnReturn(() => Promise.all([query.refetch({ cancelRefetch: false }), onRefresh?.()]));
  const { rows, lastKey } = useRows(data, keyOf, dayOf);
  const renderRow = ({ item: row, index }: { item: ListRow<Item>; index: number }) => (
    <View style={row.kind === 'day' && index > 0 ? styles.laterDay : styles.row}>
      {row.kind === 'day' ? <DayHeading day={row.day} /> : renderItem(row.item)}
    </View>
  );
  const list = useRef<FlashListRef<ListRow<Item>>>(null);
  const [drawsAhead, setDrawsAhead] = useState(!tallHeader);
  const lastReset = useRef(resetKey);
  useEffect(() => {
    if (lastReset.current !== resetKey) list.current?.scrollToOffset({ offset: 0, animated: false });
    lastReset.current = resetKey;
  }, [resetKey]);
  const onEndReached = useNextPage(query, lastKey);
  const isCut = query.hasNextPage && data !== undefined && (offline || !!query.error);
  return (
    <>
      <SavedDataBanner query={query} />
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={keyOfRow}
        getItemType={kindOfRow}
        renderItem={renderRow}
        // 250 is a phone's default. A browser's would draw twice as many rows out of sight.
        drawDistance={drawsAhead ? 250 : 30}
        onScroll={drawsAhead ? undefined : () => setDrawsAhead(true)}
        ListHeaderComponent={
          <Column gap="gap" paddingTop="gap" paddingBottom={header ? 'inner' : 0}>
            {header}
          </Column>
        }
        ListEmptyComponent={
          data === undefined ? <QueryFallback query={query} /> : empty && <EmptyState {...empty} />
        }
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <LoadingState small />
          ) : (
            <>
              {isCut && <CutNotice count={itemsOf(data).length} />}
              {footer}
            </>
          )
        }
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        // The default would keep the old first row in place and hide a new one above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ native: 'on-drag' })}
        contentContainerStyle={{ paddingHorizontal: space.margin, paddingBottom: space.margin }}
      />
    </>
  );
}
