/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type ListHousemates200 = {
  /** Null before the resident's first day */
  names: string[] | null;
};
