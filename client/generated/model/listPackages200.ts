/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { Package } from './package.ts';

export type ListPackages200 = {
  items: Package[];
  /** @nullable */
  next_cursor: string | null;
};
