import { type InfiniteData, type Query, replaceEqualDeep } from '@tanstack/react-query';
import { isPaged, pathOf, queryClient } from './queryClient';

interface Row {
  id: string;
}
interface Page<Item = Row> {
  items: Item[];
}

const cache = queryClient.getQueryCache();

export const listsAt = (path: string) => cache.findAll({ predicate: (query) => pathOf(query) === path });

/** The rows that a query holds, on all of its pages. One that is not a list has none. */
export function rowsOf<Item = Row>(query: Query): Item[] {
  const { data } = query.state;
  if (!data) return [];
  const pages = isPaged(query) ? (data as InfiniteData<Page<Item>>).pages : [data as Partial<Page<Item>>];
  return pages.flatMap(({ items = [] }) => items);
}

/** Changes a query's data, and leaves its age and any failure as they are. */
function rewrite(query: Query, changed: unknown): void {
  const data = replaceEqualDeep(query.state.data, changed);
  if (data !== query.state.data) query.setState({ data });
}

/** Changes each page of a list in the cache. */
export function rewritePages<Kind>(list: Query, change: (page: Kind) => Kind): void {
  const { data } = list.state;
  if (!data) return;
  const paged = data as InfiniteData<Kind>;
  rewrite(list, isPaged(list) ? { ...paged, pages: paged.pages.map(change) } : change(data as Kind));
}

/** Splits `/visitors/ID` into the list's path and the id. */
function recordAt(path: string) {
  const cut = path.lastIndexOf('/');
  return { listPath: path.slice(0, cut), id: path.slice(cut + 1) };
}

function copyRowsToDetails(list: Query): void {
  const rows = new Map(rowsOf(list).map((row) => [`${pathOf(list)}/${row.id}`, row]));
  for (const detail of cache.getAll()) {
    const row = rows.get(pathOf(detail));
    if (row && detail.state.data) rewrite(detail, { ...detail.state.data, ...row });
  }
}

/** Puts a detail's fields in its row, in each list that holds it. */
function copyDetailToRows(detail: Query): void {
  const { listPath, id } = recordAt(pathOf(detail));
  const record = detail.state.data as Record<string, unknown> | undefined;
  if (record?.id !== id) return;
  const updated = (row: Row) =>
    Object.fromEntries(Object.keys(row).map((key) => [key, record[key]])) as unknown as Row;
  for (const list of listsAt(listPath))
    rewritePages<Page>(list, (page) => ({
      ...page,
      items: page.items.map((row) => (row.id === id ? updated(row) : row)),
    }));
}

/** A record as the list that was fetched last has it. */
function newestRow(path: string) {
  const { listPath, id } = recordAt(path);
  return listsAt(listPath)
    .map((list) => ({
      data: rowsOf(list).find((row) => row.id === id),
      dataUpdatedAt: list.state.dataUpdatedAt,
    }))
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)
    .find(({ data }) => data);
}

function startFromRow(detail: Query): void {
  const row = newestRow(pathOf(detail));
  if (row) detail.setState({ ...row, status: 'success' });
}

export interface FetchedRecord {
  path: string;
  data: unknown;
  fetchedAt: number;
  /** `data` holds only some fields, which correct the record's row in a list. */
  isPartial?: boolean;
}

/** Puts a detail that was fetched outside the cache into it. What has been fetched since then stays. */
export function putRecord({ path, data, fetchedAt, isPartial }: FetchedRecord): void {
  if ((queryClient.getQueryState([path])?.dataUpdatedAt ?? 0) > fetchedAt) return;
  const row = newestRow(path);
  if (isPartial && !row) return;
  const isRowNewer = row && row.dataUpdatedAt > fetchedAt;
  const record = isRowNewer ? { ...(data as Row), ...row.data } : { ...row?.data, ...(data as Row) };
  queryClient.setQueryData([path], record, { updatedAt: fetchedAt });
}

/**
 * Keeps each list, such as `/visitors`, in agreement with its details, such as `/visitors/ID`: the one fetched last
 * corrects the other, and a detail that was never fetched starts as its row. Returns how to stop.
 */
export function shareRecords(): () => void {
  return cache.subscribe((event) => {
    const query = event.query as Query;
    if (event.type === 'added' && query.state.data === undefined) startFromRow(query);
    if (event.type === 'updated' && event.action.type === 'success') {
      copyRowsToDetails(query);
      copyDetailToRows(query);
    }
  });
}
