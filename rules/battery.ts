import { hourMs } from './calendar.ts';

/** A reading below this percentage is low. */
export const lowBatteryPct = 20;

/** The least time between two alerts about one remote, and the age past which a reading raises none. */
export const batteryReminderMs = 168 * hourMs;

/** A rise of this many points reads as a new battery. */
export const replacementRisePct = 25;

/** How far back a remote's chart reaches. */
export const batteryChartDays = 90;
