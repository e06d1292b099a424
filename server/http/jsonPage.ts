import type { FastifyReply } from 'fastify';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../database/tables.ts';
import { pageQuery, type Paging, positionOf, type SortColumns, toPage } from './paging.ts';

const isoText = (column: string) => `to_char("${column}", 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const isInstant = (field: z.core.$ZodType): boolean =>
  field instanceof z.ZodNullable
    ? isInstant(field.unwrap())
    : z.globalRegistry.get(field)?.format === 'date-time';

/**
 * `newestFirst` for a busy route. The database writes the items' JSON, from the shape's fields and no others, so that
 * this process handles one text a row instead of every value.
 */
export function jsonPageSender<Shape extends z.ZodObject>(db: Db, { shape }: Shape) {
  const fields = Object.entries(shape)
    .map(([name, field]) => (isInstant(field) ? `${isoText(name)} as "${name}"` : `"${name}"`))
    .join(', ');

  return async <Schema, From extends keyof Schema, Row extends z.output<Shape>>(
    reply: FastifyReply,
    query: SelectQueryBuilder<Schema, From, Row>,
    columns: SortColumns<Schema, From>,
    paging: Paging,
  ) => {
    const { rows } = await sql<{ json: string }>`
      select row_to_json(item)::text as json
      from (select ${sql.raw(fields)} from ${pageQuery(query, columns, paging)} as page) as item`.execute(db);
    const page = toPage(rows, paging.limit, ({ json }) => positionOf(JSON.parse(json), columns));
    const [items, cursor] = [page.items.map(({ json }) => json).join(), JSON.stringify(page.next_cursor)];
    return reply.type('application/json').send(`{"items":[${items}],"next_cursor":${cursor}}`);
  };
}
