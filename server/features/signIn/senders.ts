import { createTransport } from 'nodemailer';

export interface CodeMessage {
  to: string;
  subject: string;
  text: string;
}

export type CodeSender = (message: CodeMessage) => Promise<void>;

/** A channel that is left out cannot be used to sign in. */
export interface CodeSenders {
  email?: CodeSender;
  sms?: CodeSender;
}

const timeoutMs = 8_000;

export function smtpSender(url: string, from: string): CodeSender {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return async (message) => {
    await transport.sendMail({ from, ...message });
  };
}

export function smsHookSender(url: string): CodeSender {
  return async ({ to, text }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ to, text }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS hook answered ${response.status}.`);
  };
}
