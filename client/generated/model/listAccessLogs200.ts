/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { AccessLog } from './accessLog.ts';

export type ListAccessLogs200 = {
  items: AccessLog[];
  /** @nullable */
  next_cursor: string | null;
};
