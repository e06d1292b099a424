/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export interface BatteryReading {
  at: string;
  /** Null when the receiver reports only a flag, or was never heard */
  battery_pct: number | null;
  low: boolean;
}
