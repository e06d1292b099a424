/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { VisitRecord } from './visitRecord.ts';

export type ListVisitRecords200 = {
  items: VisitRecord[];
  /** @nullable */
  next_cursor: string | null;
};
