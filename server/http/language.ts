import { type Language, pickLanguage } from '@concierge/rules';
import type { FastifyRequest } from 'fastify';

/** Residents read Portuguese, and the provider's programs English, unless `Accept-Language` names the other. */
export function languageOf(request: FastifyRequest): Language {
  const fallback = request.url.startsWith('/provider') ? 'en' : 'pt';
  return pickLanguage(`${request.headers['accept-language'] ?? ''},${fallback}`);
}
