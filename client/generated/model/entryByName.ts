/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export interface EntryByName {
  name: string;
  at: string;
}
