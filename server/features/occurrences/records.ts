import { type occurrenceHandlingSchema, type occurrenceSchema, occurrenceStatuses } from '@concierge/rules';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { CurrentResident } from '../../context.ts';
import { jsonb } from '../../database/sqlParts.ts';
import type { Db, Tx } from '../../database/tables.ts';
import { invalid, notFound } from '../../http/errors.ts';
import { tellStaff, tellUnits } from '../../realtime/events.ts';
import { lockResident } from '../buildings/locks.ts';
import { occurrencesSeenBy } from '../households/access.ts';
import { type CleanPhoto, storePhotos } from '../photos/store.ts';

export const allOccurrences = (db: Db) =>
  db
    .selectFrom('occurrences')
    .selectAll()
    .select(sql<string | null>`replies -> -1 ->> 'body'`.as('reply'));

export const occurrencesOf = (db: Db, resident: CurrentResident) =>
  allOccurrences(db).where(occurrencesSeenBy(resident));

export const oneOccurrence = (among: ReturnType<typeof allOccurrences>, id: string) =>
  among.where('id', '=', id).executeTakeFirstOrThrow(notFound);

async function announce(tx: Tx, id: string) {
  const occurrence = await oneOccurrence(allOccurrences(tx), id);
  await tellStaff(tx, 'occurrences', occurrence);
  await tellUnits(tx, ['occurrences'], [occurrence.unit_id]);
  return occurrence;
}

type Draft = z.output<typeof occurrenceSchema> & { id: string; photos: CleanPhoto[] };

/** A repeat under the same id gives the first occurrence. */
export async function openOccurrence(tx: Tx, resident: CurrentResident, draft: Draft, now: Date) {
  await lockResident(tx, resident);
  const earlier = await allOccurrences(tx).where('id', '=', draft.id).executeTakeFirst();
  if (earlier) return earlier;
  await tx
    .insertInto('occurrences')
    .values({
      ...draft,
      photos: jsonb(await storePhotos(tx, resident.id, draft.photos, now)),
      resident_id: resident.id,
      unit_id: resident.unit_id,
      status: 'open',
      created_at: now,
    })
    .execute();
  return announce(tx, draft.id);
}

/** Moves an occurrence one status on, adds a reply, or both. A repeat changes nothing. */
export async function handleOccurrence(
  tx: Tx,
  id: string,
  given: z.output<typeof occurrenceHandlingSchema>,
  now: Date,
) {
  const before = await oneOccurrence(allOccurrences(tx).forNoKeyUpdate(), id);
  const { reply } = given;
  const status = given.status ?? before.status;
  const added = reply && reply !== before.reply ? [{ body: reply, created_at: now.toISOString() }] : [];
  if (status === before.status && added.length === 0) return before;

  const next = occurrenceStatuses[occurrenceStatuses.indexOf(before.status) + 1];
  if (!next)
    throw invalid({ status: { pt: 'Esta ocorrência já foi encerrada.', en: 'This occurrence is closed.' } });
  if (status !== before.status && status !== next)
    throw invalid({
      status: { pt: `Depois de ${before.status} vem ${next}.`, en: `After ${before.status} comes ${next}.` },
    });
  const replies = [...before.replies, ...added];
  if (status === 'answered' && replies.length === 0)
    throw invalid({
      reply: { pt: 'Escreva a resposta ao morador.', en: 'Write the reply to the resident.' },
    });

  await tx
    .updateTable('occurrences')
    .set({ status, replies: jsonb(replies) })
    .where('id', '=', id)
    .execute();
  return announce(tx, id);
}
