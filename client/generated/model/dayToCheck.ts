/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { DayToCheckCheckItem } from './dayToCheckCheckItem.ts';

export interface DayToCheck {
  /** Finds this person as a `visitor_id` filter, whatever becomes of their registrations */
  person_id: string;
  name: string;
  date: string;
  /** Why the day is to check; empty when it is not */
  check: DayToCheckCheckItem[];
}
