/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { RefusalFields } from './refusalFields.ts';

export interface Refusal {
  code: string;
  message: string;
  fields?: RefusalFields;
  /** With `already_saved`: the record that this `Draft-Id` made */
  record_id?: string;
}
