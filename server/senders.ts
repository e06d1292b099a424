import { unescape } from 'node:querystring';
import { setTimeout } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import { isLoopback } from './http/loopback.ts';

export interface OutgoingMessage {
  to: string;
  subject: string;
  text: string;
}

export type Sender = (message: OutgoingMessage) => Promise<void>;

/** The provider's ways to reach a person outside the app. One that is not set up is left out. */
export interface Senders {
  email?: Sender;
  sms?: Sender;
}

const timeoutMs = 8_000;

/** Nodemailer times each step of the conversation, so a slow server could take many times as long in all. */
async function overdue(): Promise<never> {
  await setTimeout(timeoutMs, undefined, { ref: false });
  throw new Error('The SMTP server did not answer in time.');
}

export function smtpSender(url: string, from: string): Sender {
  const { hostname, searchParams } = new URL(url);
  const transport = createTransport({
    url,
    requireTLS: !isLoopback(hostname) && searchParams.get('requireTLS') !== 'false',
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return async (message) => {
    await Promise.race([transport.sendMail({ from, ...message }), overdue()]);
  };
}

export function smsHookSender(address: string): Sender {
  const url = new URL(address);
  const headers = new Headers({ 'content-type': 'application/json' });
  // `fetch` refuses a user and password in the address.
  if (url.username || url.password) {
    const credentials = Buffer.from(unescape(`${url.username}:${url.password}`));
    headers.set('authorization', `Basic ${credentials.toString('base64')}`);
    url.username = url.password = '';
  }
  return async ({ to, text }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify({ to, text }),
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS hook answered ${response.status}.`);
  };
}
