/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { Visitor } from './visitor.ts';

export type LookUpVisitors200 = {
  items: Visitor[];
};
