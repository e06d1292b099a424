import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { allowance } from '../admission/allowance.ts';

const linesPerMessage = { atOnce: 100, perSecond: 1 / 60 };

type LoggedError = Error & { code?: string };

/** PostgreSQL's data errors, of class 22, quote the value that they refuse. */
const messageOf = ({ code, message }: LoggedError) =>
  /^22...$/.test(code ?? '') ? message.replace(/".*"/s, '"…"') : message;

/** Queries and database errors carry tokens, documents and places, so the log takes only these parts of them. */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
  err: (error: LoggedError) => ({
    type: error.name,
    code: error.code ?? (error.cause as LoggedError | undefined)?.code,
    message: messageOf(error),
    stack: error.stack?.replace(error.message, '') ?? '',
  }),
};

export interface LogStream {
  write(line: string): void;
}

/** A message that repeats is written at a limited rate. Its next line has `left_out`, the number that were not. */
export function limitRepeats(stream: LogStream): LogStream {
  const messages = new LRUCache<string, { isAllowed(): boolean; leftOut: number }>({
    max: 100,
    memoMethod: () => ({ isAllowed: allowance(linesPerMessage), leftOut: 0 }),
  });
  return {
    write(line) {
      const entry = JSON.parse(line) as { msg?: string; err?: { code?: string }; alarm_id?: string };
      // A broken frame's message quotes numbers that its sender chose. No alarm's line repeats another's.
      const message = messages.memo(`${entry.msg?.replace(/\d/g, '')} ${entry.err?.code} ${entry.alarm_id}`);
      if (!message.isAllowed()) return void message.leftOut++;
      stream.write(`${JSON.stringify({ ...entry, left_out: message.leftOut || undefined })}\n`);
      message.leftOut = 0;
    },
  };
}
