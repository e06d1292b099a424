import { type Language, pickLanguage } from '@concierge/rules';
import type { FastifyRequest } from 'fastify';

const weightOf = (entry: string) => Number(/;\s*q=([\d.]+)/i.exec(entry)?.[1] ?? 1);

/** Residents read Portuguese, and the provider's programs English, unless `Accept-Language` names the other. */
export function languageOf(request: FastifyRequest): Language {
  const fallback = request.url.startsWith('/provider') ? 'en' : 'pt';
  const wanted = (request.headers['accept-language'] ?? '')
    .split(',')
    .filter((entry) => weightOf(entry) > 0)
    .sort((a, b) => weightOf(b) - weightOf(a));
  return pickLanguage([...wanted, fallback].join());
}
