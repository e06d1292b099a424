import { z } from 'zod';

const degrees = (limit: number) => z.number().min(-limit).max(limit).optional().catch(undefined);

/** A bad body never stops an alarm. Coordinates are dropped when one is missing, or when they are 0, 0 (no GPS fix). */
export const panicSchema = z
  .object({ lat: degrees(90), lng: degrees(180) })
  .catch({})
  .transform(({ lat, lng }) => (lat === undefined || lng === undefined || !(lat || lng) ? {} : { lat, lng }))
  .describe('Coordinates that cannot be used are dropped, and the alarm still goes');
