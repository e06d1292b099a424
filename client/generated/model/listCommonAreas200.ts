/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { CommonArea } from './commonArea.ts';

export type ListCommonAreas200 = {
  items: CommonArea[];
  /** @nullable */
  next_cursor: string | null;
};
