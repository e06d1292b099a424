import { type Language, languages } from '@concierge/rules';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** The one of our languages that `Accept-Language` prefers, if it names any. `*` names none. */
export function namedLanguage(request: FastifyRequest): Language | undefined {
  return new Negotiator(request)
    .languages()
    .map((tag) => languages.find((language) => language === tag.toLowerCase().split(/[-_]/)[0]))
    .find(Boolean);
}

/** Residents read Portuguese, and the provider's programs English, unless `Accept-Language` names the other. */
export const languageOf = (request: FastifyRequest): Language =>
  namedLanguage(request) ?? (request.url.startsWith('/provider') ? 'en' : 'pt');
