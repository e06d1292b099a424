/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { Alert } from './alert.ts';

export type ListAlerts200 = {
  items: Alert[];
  /** @nullable */
  next_cursor: string | null;
  unread_count: number;
};
