/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { Resident } from './resident.ts';

export type GetMe200 = {
  residents: Resident[];
};
