import { lineField, searchKey } from '@concierge/rules';
import { type Expression, sql } from 'kysely';

export const nameSearchField = lineField(120, 0)
  .optional()
  .describe('Words of a name, in any case, with or without accents');

/** Whether a name, stored as its `searchKey`, holds every word that was typed. Apostrophes do not count. */
export function hasWords(key: Expression<unknown>, typed: string) {
  const patterns = searchKey(typed)
    .replaceAll("'", '')
    .split(' ')
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql<boolean>`replace(${key}, '''', '') like all (${patterns}::text[])`;
}
