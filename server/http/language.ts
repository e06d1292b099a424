import { type Language, languages } from '@concierge/rules';
import type { FastifyRequest } from 'fastify';

const weightOf = (entry: string) => Number(/;\s*q=([\d.]+)/i.exec(entry)?.[1] ?? 1);

/** The one of our languages that `Accept-Language` prefers, if it names any. */
export function namedLanguage(request: FastifyRequest): Language | undefined {
  return (request.headers['accept-language'] ?? '')
    .toLowerCase()
    .split(',', 20)
    .filter((entry) => weightOf(entry) > 0)
    .sort((a, b) => weightOf(b) - weightOf(a))
    .map((entry) => languages.find((language) => language === /[a-z]+/.exec(entry)?.[0]))
    .find(Boolean);
}

/** Residents read Portuguese, and the provider's programs English, unless `Accept-Language` names the other. */
export const languageOf = (request: FastifyRequest): Language =>
  namedLanguage(request) ?? (request.url.startsWith('/provider') ? 'en' : 'pt');
