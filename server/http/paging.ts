import { idField, instantField } from '@concierge/rules';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import { z } from 'zod';
import { invalid } from './errors.ts';

export const pagingQuery = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type Paging = z.output<typeof pagingQuery>;

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next_cursor: z.string().nullable() });

/** The position that `toPage` wrote into a cursor, checked like any other input. */
export function readCursor<Position>(
  cursor: string | undefined,
  shape: z.ZodType<Position>,
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: { pt: 'Cursor ilegível.', en: 'This cursor is unreadable.' } });
  }
}

const writeCursor = (position: unknown[] | undefined) =>
  position ? Buffer.from(JSON.stringify(position)).toString('base64url') : null;

/** Makes a page of rows that were fetched with `limit + 1`. */
export function toPage<Row>(rows: Row[], limit: number, locate: (row: Row) => unknown[]) {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, next_cursor: writeCursor(last && locate(last)) };
}

export const timeAndId = z.tuple([instantField, idField]);

/** A time column, and the id column that breaks its ties. */
export type SortColumns<Schema, From extends keyof Schema> = [
  time: StringReference<Schema, From>,
  id: StringReference<Schema, From>,
];

/** A row's values of the sort columns, which a result names without their table. */
export const positionOf = (row: unknown, columns: string[]) =>
  columns.map((column) => (row as Record<string, unknown>)[column.slice(column.indexOf('.') + 1)]);

/** Narrows a query to one page, newest first, and one row more, which shows whether another page follows. */
export function pageQuery<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  columns: SortColumns<Schema, From>,
  { cursor, limit }: Paging,
) {
  const after = readCursor(cursor, timeAndId);
  const [time, id] = [sql.ref(columns[0]), sql.ref(columns[1])];
  const rest = after
    ? query.where(sql<boolean>`(${time}, ${id}) < (${after[0]}::timestamptz, ${after[1]}::uuid)`)
    : query;
  return rest
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1);
}

/** One page of a query, newest first. Select both columns. */
export async function newestFirst<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  columns: SortColumns<Schema, From>,
  paging: Paging,
) {
  const rows = await pageQuery(query, columns, paging).execute();
  return toPage(rows, paging.limit, (row) => positionOf(row, columns));
}
