import type { Day } from '@concierge/rules';

/** An infinite query's pages, one reply of the API, or plain items. */
export type ListData<Item> = { pages: { items: Item[] }[] } | { items: Item[] } | Item[];

export type ListRow<Item> =
  { kind: 'day'; key: string; day: Day } | { kind: 'item'; key: string; item: Item };

export function itemsOf<Item>(data: ListData<Item> | undefined): Item[] {
  if (!data) return [];
  if (Array.isArray(data)) return data;
  return 'pages' in data ? data.pages.flatMap((page) => page.items) : data.items;
}

/** The items, with a heading wherever the day changes. One that moved between pages shows once. */
export function listRows<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
  dayOf?: (item: Item) => Day | undefined,
): ListRow<Item>[] {
  const rows: ListRow<Item>[] = [];
  const seen = new Set<string>();
  let lastDay: Day | undefined;
  for (const item of items) {
    const key = keyOf(item);
    if (seen.has(key)) continue;
    seen.add(key);
    const day = dayOf?.(item);
    if (day && day !== lastDay) rows.push({ kind: 'day', key: `day-${key}`, day });
    lastDay = day;
    rows.push({ kind: 'item', key, item });
  }
  return rows;
}
