/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { VisitorTotals } from './visitorTotals.ts';

export type ListVisitsByVisitor200 = {
  items: VisitorTotals[];
  /** @nullable */
  next_cursor: string | null;
};
