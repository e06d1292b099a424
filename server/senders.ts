import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { hostname as machineName } from 'node:os';
import { unescape } from 'node:querystring';
import type { Readable } from 'node:stream';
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

/** A message did not go because the sender is `down`, was `refused` for good, or is `unsure`: it may have gone. */
export type SendFailure = 'down' | 'refused' | 'unsure';

export class SendError extends Error {
  override name = 'SendError';
  readonly failure: SendFailure;

  constructor(failure: SendFailure, cause: unknown) {
    super(cause instanceof Error ? cause.message : String(cause), { cause });
    this.failure = failure;
  }
}

export const failureOf = (error: unknown): SendFailure =>
  error instanceof SendError ? error.failure : 'down';

const timeoutMs = 8_000;

/** The most that Microsoft 365 allows for one mailbox. */
export const smtpConnections = 3;

function smtpFailure(error: unknown, body: Readable | undefined): SendFailure {
  const { responseCode } = error as { responseCode?: number };
  if (responseCode) return responseCode >= 500 ? 'refused' : 'down';
  return body?.readableDidRead ? 'unsure' : 'down';
}

export function smtpSender(url: string, from: string): Sender {
  const { hostname, searchParams } = new URL(url);
  const transport = createTransport(
    {
      url,
      requireTLS: !isLoopback(hostname) && searchParams.get('requireTLS') !== 'false',
      // Left to itself, nodemailer may greet as [127.0.0.1], which strict relays refuse.
      name: searchParams.get('name') ?? /@([\w-]+\.[\w.-]+)>?$/.exec(from)?.[1] ?? machineName(),
      pool: true,
      maxConnections: smtpConnections,
      // One is enough to replace a pooled connection that the server had closed.
      maxRequeues: 1,
      idleTimeout: 5_000,
    },
    // The header keeps out-of-office replies away (RFC 3834).
    { from, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  // A message's body is read only once the server has asked for it. Until then it cannot have gone.
  const bodies = new WeakMap<object, Readable>();
  transport.use('stream', ({ message, data: { signal } }, done) => {
    message.processFunc((body) => {
      if (signal) bodies.set(signal, body);
      return body;
    });
    done();
  });
  return async (message) => {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      await transport.sendMail({ ...message, signal });
    } catch (error) {
      const cause = signal.aborted ? 'The SMTP server did not answer in time.' : error;
      throw new SendError(smtpFailure(error, bodies.get(signal)), cause);
    }
  };
}

/** Gives the answer's status. Unlike `fetch`, it knows whether a request that failed had left this machine. */
async function postToHook(url: URL, auth: string | undefined, body: object): Promise<number> {
  const signal = AbortSignal.timeout(timeoutMs);
  const headers = { 'content-type': 'application/json', 'user-agent': 'condominium-concierge' };
  const isSecure = url.protocol === 'https:';
  const request = (isSecure ? https : http).request(url, {
    method: 'POST',
    headers,
    auth,
    signal,
    agent: false,
  });
  let failure: SendFailure = 'down';
  request.on('socket', (socket) =>
    socket.on(isSecure ? 'secureConnect' : 'connect', () => (failure = 'unsure')),
  );
  try {
    const [response] = (await once(request.end(JSON.stringify(body)), 'response')) as [IncomingMessage];
    // The status is the whole answer, so whatever goes wrong with its body does not matter.
    request.on('error', () => {});
    return response.resume().statusCode ?? 0;
  } catch (error) {
    throw new SendError(failure, signal.aborted ? 'The SMS hook did not answer in time.' : error);
  }
}

/** A hook that takes longer to fail has probably given up waiting for its SMS service, which may still send the text. */
const promptRefusalMs = 3_000;

export function smsHookSender(address: string): Sender {
  const url = new URL(address);
  const auth = url.username || url.password ? unescape(`${url.username}:${url.password}`) : undefined;
  url.username = url.password = '';
  return async ({ to, text }) => {
    const start = performance.now();
    const status = await postToHook(url, auth, { to, text });
    if (status >= 200 && status <= 299) return;
    const mayHaveGone = status === 504 || performance.now() - start > promptRefusalMs;
    throw new SendError(mayHaveGone ? 'unsure' : 'down', `The SMS hook answered ${status}.`);
  };
}
