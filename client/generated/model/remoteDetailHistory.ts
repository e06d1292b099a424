/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { BatteryReading } from './batteryReading.ts';

export type RemoteDetailHistory = {
  from: string;
  to: string;
  /** Oldest first: the lowest and the last of each half day, and those around each replacement */
  readings: BatteryReading[];
  alerts: string[];
  replacements: string[];
};
