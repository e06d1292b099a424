import { explainFields, type Language, type Wording } from '@concierge/rules';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { discardBody } from './discardBody.ts';
import { languageOf } from './language.ts';

interface Details {
  fields?: Record<string, Wording>;
  retryAfterSeconds?: number;
  /** The record that an earlier try made. */
  recordId?: string;
}

/** A refusal, answered as `{code, message, fields?}` in the caller's language. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly wording: Wording;
  readonly details: Details;

  constructor(statusCode: number, code: string, wording: Wording, details: Details = {}) {
    super(wording.en);
    this.statusCode = statusCode;
    this.code = code;
    this.wording = wording;
    this.details = details;
  }

  toBody(language: Language) {
    const fields = this.details.fields && Object.entries(this.details.fields);
    return {
      code: this.code,
      message: this.wording[language],
      fields: fields && Object.fromEntries(fields.map(([name, wording]) => [name, wording[language]])),
      record_id: this.details.recordId,
    };
  }
}

export const unauthenticated = () =>
  new ApiError(401, 'unauthenticated', { pt: 'Entre novamente.', en: 'The token is missing or not valid.' });

export const notEnabled = () =>
  new ApiError(403, 'not_enabled', {
    pt: 'Seu condomínio não está habilitado para este serviço.',
    en: 'Your condominium is not enabled for this service.',
  });

/** The condominium has switched this one feature off. */
export const featureOff = () =>
  new ApiError(403, 'feature_off', {
    pt: 'Este recurso está desativado no seu condomínio.',
    en: 'This feature is switched off in your condominium.',
  });

export const notFound = () => new ApiError(404, 'not_found', { pt: 'Não encontrado.', en: 'Not found.' });

export const invalid = (fields: Record<string, Wording>) =>
  new ApiError(422, 'invalid', { pt: 'Confira os campos.', en: 'Check the fields.' }, { fields });

export const invalidIssues = (issues: readonly z.core.$ZodIssue[]) => invalid(explainFields(issues));

export const tooLarge = (wording: Wording) => new ApiError(413, 'too_large', wording);

export function tooSoon(waitMs: number): ApiError {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = seconds < 120 ? `${seconds} s` : `${Math.ceil(seconds / 60)} min`;
  const wording = { pt: `Muitas tentativas. Aguarde ${wait}.`, en: `Too many attempts. Wait ${wait}.` };
  return new ApiError(429, 'rate_limited', wording, { retryAfterSeconds: seconds });
}

export const unavailable = () =>
  new ApiError(503, 'unavailable', {
    pt: 'O serviço está indisponível. Tente de novo em instantes.',
    en: 'The service is unavailable. Try again in a moment.',
  });

/** PostgreSQL's classes for a lost or refused connection, Node's socket errors, and `pg`'s own words for them. */
const lostDatabase = (error: FastifyError) =>
  /^(08...|57P0.|53300|ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)$/.test(error.code ?? '') ||
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/.test(
    error.message,
  );

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return tooLarge({ pt: 'O envio é grande demais.', en: 'The request is too large.' });
  if (status < 500)
    return new ApiError(status, 'bad_request', { pt: 'Não foi possível ler o pedido.', en: error.message });
  request.log.error({ err: error, req: request }, 'request failed');
  if (lostDatabase(error)) return unavailable();
  return new ApiError(500, 'internal', {
    pt: 'Algo deu errado. Tente de novo.',
    en: 'Something went wrong. Try again.',
  });
}

export async function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = toApiError(error, request);
  await discardBody(request.raw);
  if (refusal.details.retryAfterSeconds) reply.header('retry-after', refusal.details.retryAfterSeconds);
  return reply
    .code(refusal.statusCode)
    .type('application/json')
    .send(refusal.toBody(languageOf(request)));
}
