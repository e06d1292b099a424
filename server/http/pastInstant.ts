import { resolveInstant } from '../time/zones.ts';
import { maxAheadMs } from './batch.ts';
import { invalid } from './errors.ts';

/** The time of something that has happened, as stored. One in the future is refused under the field's name. */
export function pastInstant(text: string, field: string, zone: string, now: Date): string {
  const at = resolveInstant(text, zone);
  if (at.getTime() > now.getTime() + maxAheadMs)
    throw invalid({
      [field]: {
        pt: 'Mais de 5 minutos à frente do relógio do servidor.',
        en: "More than 5 minutes ahead of the server's clock.",
      },
    });
  return at.toISOString();
}
