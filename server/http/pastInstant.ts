import { minuteMs, type Wording } from '@concierge/rules';
import { resolveInstant } from '../time/zones.ts';
import { invalid } from './errors.ts';

/** Other machines' clocks may run a little fast. */
export const clockToleranceMs = 5 * minuteMs;

const inFuture: Wording = {
  pt: 'Mais de 5 minutos à frente do relógio do servidor.',
  en: "More than 5 minutes ahead of the server's clock.",
};

/** The time of something that has happened, as stored. One in the future is refused under the field's name. */
export function pastInstant(text: string, field: string, zone: string, now: Date): string {
  const at = resolveInstant(text, zone);
  if (at.getTime() > now.getTime() + clockToleranceMs) throw invalid({ [field]: inFuture });
  return at.toISOString();
}
