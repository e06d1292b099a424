import type { FastifyReply } from 'fastify';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../database/tables.ts';
import { pageQuery, type Paging, selectedAs, type SortColumns, writeCursor } from './paging.ts';

const isoText = (column: string) => `to_char("${column}", 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const isInstant = (field: z.core.$ZodType): boolean =>
  field instanceof z.ZodNullable
    ? isInstant(field.unwrap())
    : z.globalRegistry.get(field)?.format === 'date-time';

/**
 * `newestFirst` for a busy route. The database writes the items' JSON, from the shape's fields and no others, so that
 * this process handles one text instead of every value of every row.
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
    const position = `${isoText(selectedAs(columns[0]))}, "${selectedAs(columns[1])}"::text`;
    const { rows } = await sql<{ items: string; last: string[] | null }>`
      with page as materialized ${pageQuery(query, columns, paging)}
      select
        array_to_json(array(select item from (select ${sql.raw(fields)} from page limit ${paging.limit}) as item))::text as items,
        (select json_build_array(${sql.raw(position)}) from (select * from page offset ${paging.limit - 1} limit 1) as last
         where (select count(*) from page) > ${paging.limit}) as last`.execute(db);
    const cursor = JSON.stringify(writeCursor(rows[0]?.last));
    return reply.type('application/json').send(`{"items":${rows[0]?.items},"next_cursor":${cursor}}`);
  };
}
