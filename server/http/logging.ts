import type { FastifyRequest } from 'fastify';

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
