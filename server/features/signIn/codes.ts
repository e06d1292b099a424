import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { contactKind, type Language, minuteMs, type Wording } from '@concierge/rules';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context.ts';
import { lockName } from '../../database/sqlParts.ts';
import { ApiError, invalid } from '../../http/errors.ts';
import { reachedBy } from '../../http/guards.ts';
import { languageOf } from '../../http/language.ts';
import { checkCodeLimits, mayWriteToStranger } from './codeLimits.ts';

const lifeMs = 10 * minuteMs;
const maxTries = 5;

export interface CodeRequest {
  identifier: string;
  /** A code works only for the purpose it was sent for. */
  purpose: string;
}

/** Six digits are quick to guess from a plain hash, so the hash is keyed with a secret that the database lacks. */
const hashCode = ({ providerKey }: Context, code: string) =>
  createHmac('sha256', providerKey).update(`one-time code ${code}`).digest('base64url');

const messages: Record<Language, (code: string) => { subject: string; text: string }> = {
  pt: (code) => ({
    subject: 'Seu código da portaria',
    text: `Seu código da portaria é ${code} e vale por 10 minutos. Não o compartilhe.`,
  }),
  en: (code) => ({
    subject: 'Your concierge code',
    text: `Your concierge code is ${code} and lasts 10 minutes. Do not share it.`,
  }),
};

const noChannel: Record<'email' | 'sms', Wording> = {
  email: {
    pt: 'Não enviamos códigos por e-mail. Use um telefone.',
    en: 'Codes are not sent by e-mail. Use a phone.',
  },
  sms: {
    pt: 'Não enviamos códigos por SMS. Use um e-mail.',
    en: 'Codes are not sent by SMS. Use an e-mail.',
  },
};

/** Sends a new code, which replaces earlier ones for the same purpose. The answer does not tell who is a resident. */
export async function sendCode(
  context: Context,
  request: FastifyRequest,
  { identifier, purpose }: CodeRequest,
) {
  const channel = contactKind(identifier) === 'email' ? 'email' : 'sms';
  const send = context.senders[channel];
  if (!send) throw invalid({ identifier: noChannel[channel] });

  const id = randomUUID();
  const code = randomInt(1_000_000).toString().padStart(6, '0');
  const deliver = await context.db.transaction().execute(async (tx) => {
    await lockName(tx, 'one-time codes');
    const now = context.clock.now();
    await checkCodeLimits(tx, identifier, request.ip, now);
    const holder = await tx
      .selectFrom('residents')
      .select('id')
      .where(reachedBy(identifier))
      .executeTakeFirst();
    const known = Boolean(holder ?? request.resident);
    const allowed = known || (await mayWriteToStranger(tx, now));
    await tx
      .insertInto('one_time_codes')
      .values({
        id,
        identifier,
        purpose,
        code_hash: hashCode(context, code),
        address: request.ip,
        known,
        created_at: now,
      })
      .execute();
    return allowed;
  });
  if (!deliver) return;

  try {
    await send({ to: identifier, ...messages[languageOf(request)](code) });
  } catch (err) {
    request.log.error({ err, channel }, 'a code could not be sent');
    await context.db.deleteFrom('one_time_codes').where('id', '=', id).execute();
    throw new ApiError(503, 'code_not_sent', {
      pt: 'Não foi possível enviar o código. Tente de novo em instantes.',
      en: 'The code could not be sent. Try again in a moment.',
    });
  }
}

/** Uses up the code, or one of its tries. Call it outside a transaction, whose rollback would give the try back. */
export async function redeemCode(
  context: Context,
  { identifier, purpose }: CodeRequest,
  code: string,
): Promise<void> {
  const { db, clock } = context;
  const newest = db
    .selectFrom('one_time_codes')
    .select('id')
    .where('identifier', '=', identifier)
    .where('purpose', '=', purpose)
    .orderBy('serial', 'desc')
    .limit(1);
  const tried = await db
    .updateTable('one_time_codes')
    .set((eb) => ({
      tries: eb('tries', '+', 1),
      used: eb('code_hash', '=', hashCode(context, code)).$castTo<boolean>(),
    }))
    .where('id', '=', newest)
    .where('used', '=', false)
    .where('tries', '<', maxTries)
    .where('created_at', '>', new Date(clock.now().getTime() - lifeMs).toISOString())
    .returning(['used', 'tries'])
    .executeTakeFirst();
  if (tried?.used) return;
  throw invalid({
    code:
      tried && tried.tries < maxTries
        ? { pt: 'Código incorreto. Confira e tente de novo.', en: 'Wrong code. Check it and try again.' }
        : {
            pt: 'Este código não vale mais. Peça um novo.',
            en: 'This code no longer works. Ask for a new one.',
          },
  });
}
