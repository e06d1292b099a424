/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { PanicEvent } from './panicEvent.ts';

export type ListPanics200 = {
  items: PanicEvent[];
  /** @nullable */
  next_cursor: string | null;
};
