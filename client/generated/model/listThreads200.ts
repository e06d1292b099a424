/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { Message } from './message.ts';

export type ListThreads200 = {
  items: Message[];
  /** @nullable */
  next_cursor: string | null;
};
