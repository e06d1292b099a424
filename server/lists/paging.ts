import { idField, instantField } from '@concierge/rules';
import { type Expression, type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import { z } from 'zod';
import type { Db } from '../database/tables.ts';
import { invalid } from '../http/errors.ts';

export const pagingQuery = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type Paging = z.output<typeof pagingQuery>;

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next_cursor: z.string().nullable() });

/** The position that `readPage` wrote into a cursor, checked like any other input. */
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

const writeCursor = (position: unknown[]) => Buffer.from(JSON.stringify(position)).toString('base64url');

/** One page of a list. The database wrote the items' JSON, which is sent on as it is unless a route reads `items`. */
export class Page<Shape extends z.ZodObject, Alongside> {
  readonly shape: Shape;
  readonly next_cursor: string | null;
  readonly alongside: Alongside;
  readonly #itemsJson: string;

  constructor(shape: Shape, itemsJson: string, nextCursor: string | null, alongside: Alongside) {
    this.shape = shape;
    this.next_cursor = nextCursor;
    this.alongside = alongside;
    this.#itemsJson = itemsJson;
  }

  get items(): z.output<Shape>[] {
    return JSON.parse(this.#itemsJson);
  }

  get json(): string {
    return `{"items":${this.#itemsJson},"next_cursor":${JSON.stringify(this.next_cursor)}}`;
  }
}

const isInstant = (field: z.core.$ZodType): boolean =>
  field instanceof z.ZodNullable
    ? isInstant(field.unwrap())
    : z.globalRegistry.get(field)?.format === 'date-time';

const fieldLists = new WeakMap<z.ZodObject, string>();

/** The shape's fields as a select list, with instants spelled as `toISOString` spells them. */
function fieldsOf(shape: z.ZodObject) {
  const fields =
    fieldLists.get(shape) ??
    Object.entries(shape.shape)
      .map(([name, field]) =>
        isInstant(field) ? `to_char("${name}", 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${name}"` : `"${name}"`,
      )
      .join(', ');
  fieldLists.set(shape, fields);
  return sql.raw(fields);
}

/**
 * Runs a query that is in order and ends at `limit + 1` rows. Items hold the shape's fields and no others. If the
 * extra row is there, the cursor holds the last item's values of `positionColumns`. `alongside` is any value that the
 * reply needs too, such as a count. It is read in the same statement, so the two agree.
 */
export async function readPage<Shape extends z.ZodObject, Alongside = null>(
  db: Db,
  shape: Shape,
  query: Expression<Required<z.output<Shape>>>,
  positionColumns: string[],
  limit: number,
  alongside: Expression<Alongside> = sql`null`,
): Promise<Page<Shape, Alongside>> {
  const ofLastItem = positionColumns.map(
    (name) => sql`(array_agg(page.${sql.id(name)}))[${limit}] as ${sql.id(name)}`,
  );
  // A lateral select without a table is no join, so the rows reach `array_agg` in the query's order.
  const { rows } = await sql`
    select array_to_json((array_agg(item))[:${limit}])::text as items, count(*) as found, ${alongside} as also,
      ${sql.join(ofLastItem)}
    from ${query} as page, lateral (select ${fieldsOf(shape)}) as item`.execute(db);
  const [{ items, found, also, ...position }] = rows as [
    { items: string | null; found: number; also: Alongside },
  ];
  return new Page(shape, items ?? '[]', found > limit ? writeCursor(Object.values(position)) : null, also);
}

export const timeAndId = z.tuple([instantField, idField]);

/** A time column, and the id column that breaks its ties. */
type SortColumns<Schema, From extends keyof Schema> = [
  time: StringReference<Schema, From>,
  id: StringReference<Schema, From>,
];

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

/** One page of a query, newest first. Select the shape's fields and both sort columns. */
export function newestFirst<
  Shape extends z.ZodObject,
  Schema,
  From extends keyof Schema,
  Row extends Required<z.output<Shape>>,
  Alongside = null,
>(
  db: Db,
  shape: Shape,
  query: SelectQueryBuilder<Schema, From, Row>,
  columns: SortColumns<Schema, From>,
  paging: Paging,
  alongside?: Expression<Alongside>,
) {
  const withoutTable = columns.map((column) => column.slice(column.indexOf('.') + 1));
  return readPage(db, shape, pageQuery(query, columns, paging), withoutTable, paging.limit, alongside);
}
