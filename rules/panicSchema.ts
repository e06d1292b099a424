import { z } from 'zod';

const degrees = (limit: number) => z.number().min(-limit).max(limit).optional().catch(undefined);

/** Nothing in the body can refuse an alarm. Half a place is no place, and 0, 0 is what a receiver with no fix reports. */
export const panicSchema = z
  .object({ lat: degrees(90), lng: degrees(180) })
  .catch({})
  .transform(({ lat, lng }) => (lat === undefined || lng === undefined || !(lat || lng) ? {} : { lat, lng }))
  .describe('Coordinates that cannot be used are dropped, and the alarm still goes');
