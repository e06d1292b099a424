/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { Resident } from './resident.ts';

export interface Account {
  residents: Resident[];
}
