import { randomUUID } from 'node:crypto';
import type { Language, Wording } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { lastLanguage } from '../account/lastLanguage.ts';
import { saveMessage } from '../messages/saveMessage.ts';
import { livesThereSince } from './access.ts';
import type { Counts } from './shapes.ts';

interface Loss {
  unit_id: string;
  last_residency_id: number;
  cancelled: Counts;
}

const subject: Wording = { pt: 'Acessos cancelados após uma mudança', en: 'Access cancelled after a move' };

/** Each takes an s in the plural. */
const nouns: [keyof Counts, Wording][] = [
  ['visitors', { pt: 'visitante', en: 'visitor' }],
  ['vehicles', { pt: 'veículo', en: 'vehicle' }],
  ['codes', { pt: 'QR code', en: 'QR code' }],
];

/** It names nobody, since the reader may be of the next household. */
function wordLoss(cancelled: Counts, language: Language) {
  const list = new Intl.ListFormat(language).format(
    nouns
      .filter(([kind]) => cancelled[kind] > 0)
      .map(([kind, noun]) => `${cancelled[kind]} ${noun[language]}${cancelled[kind] > 1 ? 's' : ''}`),
  );
  const body: Wording = {
    pt: `Alguém saiu da sua unidade, e por isso cancelamos ${list}. Se você ainda espera alguém, confira em Visitantes e envie um novo QR code. Se foi um engano, fale com a administração em até 30 dias.`,
    en: `Someone moved out of your unit, so we cancelled ${list}. If you still expect someone, check Visitors and send a new QR code. If this is a mistake, tell management within 30 days.`,
  };
  return body[language];
}

/** Has the doorman write to each unit that lost something, if anyone who lived there with the leavers still does. */
export async function tellThoseWhoRemain(tx: Tx, departures: Loss[], now: Date) {
  const losses = departures.filter(({ cancelled }) => Object.values(cancelled).some(Boolean));
  if (losses.length === 0) return;
  const { rows } = await sql<
    Pick<Loss, 'unit_id' | 'cancelled'> & { condominium_id: string; in_english: boolean }
  >`
    select loss.unit_id, cancelled, condominium_id, bool_and(${lastLanguage} = 'en') as in_english
    from jsonb_to_recordset(${jsonb(losses)}) as loss (unit_id uuid, last_residency_id bigint, cancelled jsonb)
    join units on units.id = loss.unit_id
    join residencies on residencies.unit_id = loss.unit_id and left_at is null and residencies.id <= last_residency_id
    join residents on residents.id = resident_id and ${livesThereSince(now)}
    group by loss.unit_id, cancelled, condominium_id`.execute(tx);
  for (const { unit_id, condominium_id, cancelled, in_english } of rows) {
    const language = in_english ? 'en' : 'pt';
    const words = { subject: subject[language], body: wordLoss(cancelled, language) };
    await saveMessage(tx, randomUUID(), { condominium_id, unit_id, sender_role: 'doorman', ...words }, now);
  }
}
