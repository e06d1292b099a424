import { canGetSms, contactKind, type Language, type Wording } from '@concierge/rules';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context.ts';
import { ApiError, invalid } from '../../http/errors.ts';
import { languageOf } from '../../http/language.ts';
import { toGsm7 } from '../../sms.ts';
import type { IssuedCode } from './codes.ts';

const messages: Record<Language, (code: string) => { subject: string; text: string }> = {
  pt: (code) => ({
    subject: 'Seu código da portaria',
    text: `Código da portaria: ${code}. Vale por 10 minutos. Nunca o compartilhe.`,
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

const landline: Wording = {
  pt: 'Telefone fixo não recebe SMS. Use um celular ou um e-mail.',
  en: 'A landline cannot get an SMS. Use a mobile or an e-mail.',
};

export const isForeignPhone = (identifier: string) =>
  contactKind(identifier) === 'phone' && !identifier.startsWith('+55');

/** Refuses an identifier that no code can reach. The function that it gives says whether a code was sent. */
export function codeSender({ senders }: Context, request: FastifyRequest, identifier: string) {
  const channel = contactKind(identifier) === 'email' ? 'email' : 'sms';
  const send = senders[channel];
  if (!send) throw invalid({ identifier: noChannel[channel] });
  if (channel === 'sms' && !canGetSms(identifier)) throw invalid({ identifier: landline });
  return async ({ code }: IssuedCode): Promise<boolean> => {
    const { subject, text } = messages[languageOf(request)](code);
    request.place.endTurn();
    try {
      await send({ to: identifier, subject, text: channel === 'sms' ? toGsm7(text) : text });
      return true;
    } catch (err) {
      request.log.error({ err, channel }, 'a code could not be sent');
      return false;
    }
  };
}

/** Stops a code that was not sent from working, and tells the caller. */
export async function refuseUnsent({ db }: Context, { id }: IssuedCode): Promise<never> {
  await db.updateTable('one_time_codes').set({ failed: true }).where('id', '=', id).execute();
  throw new ApiError(503, 'code_not_sent', {
    pt: 'Não foi possível enviar o código. Tente de novo em instantes.',
    en: 'The code could not be sent. Try again in a moment.',
  });
}
