import { type InfiniteData, type Query, replaceEqualDeep } from '@tanstack/react-query';
import { isPaged, pathOf, queryClient } from './queryClient';

export interface Row {
  id: string;
}
interface Page<Item = Row> {
  items: Item[];
}

export const listsAt = (path: string, client = queryClient) =>
  client.getQueryCache().findAll({ predicate: (query) => pathOf(query) === path });

/** The rows that a query holds, on all of its pages. One that is not a list has none. */
export function rowsOf<Item = Row>(query: Query): Item[] {
  const { data } = query.state;
  if (!data) return [];
  const pages = isPaged(query) ? (data as InfiniteData<Page<Item>>).pages : [data as Partial<Page<Item>>];
  return pages.flatMap(({ items = [] }) => items);
}

/** Changes each page of a list in the cache. Unlike `setQueryData`, it leaves the list's age and any failure as they are. */
export function rewritePages<Kind = Page>(list: Query, change: (page: Kind) => Kind): void {
  const { data } = list.state;
  if (!data) return;
  const paged = data as InfiniteData<Kind>;
  const changed = replaceEqualDeep(
    data,
    isPaged(list) ? { ...paged, pages: paged.pages.map(change) } : change(data as Kind),
  );
  if (changed !== data) list.setState({ data: changed });
}
