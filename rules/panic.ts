import { hourMs, minuteMs } from './calendar.ts';

/** In the order that staff move an alarm through. */
export const panicStatuses = ['sent', 'acknowledged', 'closed'] as const;
export type PanicStatus = (typeof panicStatuses)[number];

export const panicHoldMs = 3_000;

/** The longest that finding the place may delay an alarm. */
export const panicLocationWaitMs = 2_000;

/** For this long after the hold, a location fix still reaches the alarm. */
export const panicPlaceMs = minuteMs;

/** How long the app keeps trying before it says that the alarm was not sent. */
export const panicRetryMs = minuteMs;

/** The least time between two alarms of one resident. */
export const panicIntervalMs = minuteMs;

/** How long an alarm waits for an operator before the app says to call and the server texts the duty phone. */
export const panicUnansweredMs = 30_000;

/** Operators do not always close an alarm. One that has been left open this long is no longer an emergency. */
export const panicForgottenMs = 6 * hourMs;
