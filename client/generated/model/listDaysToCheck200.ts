/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { DayToCheck } from './dayToCheck.ts';

export type ListDaysToCheck200 = {
  items: DayToCheck[];
  /** @nullable */
  next_cursor: string | null;
};
