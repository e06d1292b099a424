import {
  notifyManager,
  type QueryClient,
  type QueryKey,
  queryOptions,
  useQuery,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { ApiError } from '../http/apiError';
import type { RequestOptions } from '../http/request';
import { listsAt, rewritePages, type Row, rowsOf } from './listRows';
import { queryClient } from './queryClient';

/** The generated calls for one kind of record. Its detail has at least the fields of its row in the list. */
export interface RecordKind<Detail extends Row = Row> {
  listKey: () => readonly [string, ...unknown[]];
  detailKey: (id: string) => QueryKey;
  fetch: (id: string, request?: RequestOptions, signal?: AbortSignal) => Promise<Detail>;
}

/** Puts newer fields in a record's row, in each list that has not been fetched since `asOf`. */
export function correctRows(client: QueryClient, kind: RecordKind, fields: Row, asOf: number): void {
  const corrected = (row: Row) => ({
    ...row,
    ...Object.fromEntries(Object.entries(fields).filter(([name]) => name in row)),
  });
  for (const list of listsAt(kind.listKey()[0], client).filter(({ state }) => state.dataUpdatedAt <= asOf))
    rewritePages(list, (page) => ({
      ...page,
      items: page.items.map((row) => (row.id === fields.id ? corrected(row) : row)),
    }));
}

export const recordQuery = <Detail extends Row>(
  kind: RecordKind<Detail>,
  id: string,
  request?: RequestOptions,
) =>
  queryOptions<Detail, ApiError>({
    queryKey: kind.detailKey(id),
    async queryFn({ client, signal }) {
      const askedAt = Date.now();
      const record = await kind.fetch(id, request, signal);
      correctRows(client, kind, record, askedAt);
      return record;
    },
  });

const onCacheChange = (listener: () => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));

/** A record's row in the list that was fetched last, if that was after `since`. */
const newerRow = (kind: RecordKind, id: string, since: number) =>
  listsAt(kind.listKey()[0])
    .filter(({ state }) => state.dataUpdatedAt > since)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(rowsOf<Row>)
    .find((row) => row.id === id);

/** One record. A newer row in a list is shown over it, so that one never fetched opens at once, and offline too. */
export function useRecord<Detail extends Row>(kind: RecordKind<Detail>, id: string, enabled = true) {
  const { data, dataUpdatedAt, error, isLoading, refetch } = useQuery({ ...recordQuery(kind, id), enabled });
  const row = useSyncExternalStore(onCacheChange, () => newerRow(kind, id, dataUpdatedAt));
  const isGone = error?.status === 404;
  return { data: row && !isGone ? ({ ...data, ...row } as Detail) : data, error, isLoading, refetch };
}
