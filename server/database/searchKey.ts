import { type Expression, sql } from 'kysely';

/** The `searchKey` of a name, worked out in SQL for tables that do not store one. */
export const searchKeyOf = (name: Expression<unknown>) =>
  sql<string>`lower(regexp_replace(normalize(translate(${name}, ${"'‘’´`"}, ''), nfkd), '[\u0300-\u036f]', '', 'g'))`;
