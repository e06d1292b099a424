import { type Language, pickLanguage } from '@concierge/rules';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { namedLanguage } from '../../http/language.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    /** Apart from `residents`, so that noting a language never waits for an import or a move-out. */
    resident_languages: { resident_id: string; language: Language };
  }
}

/** The language that a resident last used, for what is sent to them outside the app. In a query on `residents`. */
export const lastLanguage = sql<Language>`coalesce(
  (select language from resident_languages where resident_id = residents.id), ${sql.lit(pickLanguage(undefined))}
)`;

/** This write comes before a request's turn, so each record has only one under way. A later request makes up for it. */
const beingNoted = new Set<string>();

/** Notes the language that a request names, for the records that last used another. The request goes on if this fails. */
export async function noteLanguage(
  db: Db,
  request: FastifyRequest,
  records: { id: string | null; last_language: Language }[],
): Promise<void> {
  const language = namedLanguage(request);
  const changed = records.flatMap(({ id, last_language }) =>
    id && language && language !== last_language && !beingNoted.has(id) ? { resident_id: id, language } : [],
  );
  if (changed.length === 0) return;
  for (const { resident_id } of changed) beingNoted.add(resident_id);
  await db
    .insertInto('resident_languages')
    .values(changed)
    .onConflict((conflict) => conflict.column('resident_id').doUpdateSet({ language }))
    .execute()
    .catch((err: unknown) => request.log.error({ err }, 'a language could not be noted'));
  for (const { resident_id } of changed) beingNoted.delete(resident_id);
}
