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

/** Makes a page of rows that were fetched with `limit + 1`. */
export function toPage<Row>(rows: Row[], limit: number, positionOf: (row: Row) => unknown[]) {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    next_cursor: last ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') : null,
  };
}

export const timeAndId = z.tuple([instantField, idField]);

/** One page of a query, newest first by a time column, with ties broken by an id column. Select both. */
export async function newestFirst<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  columns: [time: StringReference<Schema, From>, id: StringReference<Schema, From>],
  { cursor, limit }: Paging,
) {
  const after = readCursor(cursor, timeAndId);
  const key = sql.join(columns.map((column) => sql.ref(column)));
  const rest = after
    ? query.where(sql<boolean>`(${key}) < (${after[0]}::timestamptz, ${after[1]}::uuid)`)
    : query;
  const rows = await rest
    .orderBy(sql.ref(columns[0]), 'desc')
    .orderBy(sql.ref(columns[1]), 'desc')
    .limit(limit + 1)
    .execute();
  const names = columns.map((column) => column.slice(column.indexOf('.') + 1));
  return toPage(rows, limit, (row) => names.map((name) => (row as Record<string, unknown>)[name]));
}
