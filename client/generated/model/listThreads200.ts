/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { Thread } from './thread.ts';

export type ListThreads200 = {
  items: Thread[];
  /** @nullable */
  next_cursor: string | null;
};
