/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { Occurrence } from './occurrence.ts';

export type ListOccurrences200 = {
  items: Occurrence[];
  /** @nullable */
  next_cursor: string | null;
};
