/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { Slot } from './slot.ts';

export type ListFreeSlots200 = {
  items: Slot[];
};
