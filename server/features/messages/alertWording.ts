import type { AlertWords, SenderRole, Wording } from '@concierge/rules';

export interface MessageAlertParams {
  sender_role: SenderRole;
  subject: string;
}

const senders: Record<SenderRole, Wording> = {
  manager: { pt: 'Mensagem do síndico', en: 'Message from the manager' },
  janitor: { pt: 'Mensagem do zelador', en: 'Message from the janitor' },
  doorman: { pt: 'Mensagem do porteiro', en: 'Message from the doorman' },
};

export function wordMessageAlert({ sender_role, subject }: MessageAlertParams): AlertWords {
  return { title: senders[sender_role], body: { pt: subject, en: subject } };
}
