/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { Visitor } from './visitor.ts';

export type ListVisitors200 = {
  items: Visitor[];
  /** @nullable */
  next_cursor: string | null;
};
