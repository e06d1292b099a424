/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { Remote } from './remote.ts';

export type ListRemotes200 = {
  items: Remote[];
  /** @nullable */
  next_cursor: string | null;
};
