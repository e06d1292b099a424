import { z } from 'zod';
import { minuteMs } from './calendar.ts';

/** In the order that staff move an alarm through. */
export const panicStatuses = ['sent', 'acknowledged', 'closed'] as const;
export type PanicStatus = (typeof panicStatuses)[number];

export const panicHoldMs = 3_000;

/** The longest that finding the place may delay an alarm. */
export const panicLocationWaitMs = 2_000;

/** How long the app keeps trying before it says that the alarm was not sent. */
export const panicRetryMs = minuteMs;

/** The least time between two alarms of one resident. */
export const panicIntervalMs = minuteMs;

const degrees = (limit: number) => z.number().min(-limit).max(limit).optional().catch(undefined);

/** Nothing in the body can refuse an alarm. Half a place is no place, and 0, 0 is what a receiver with no fix reports. */
export const panicSchema = z
  .object({ lat: degrees(90), lng: degrees(180) })
  .catch({})
  .transform(({ lat, lng }) => (lat === undefined || lng === undefined || !(lat || lng) ? {} : { lat, lng }))
  .describe('Coordinates that cannot be used are dropped, and the alarm still goes');
