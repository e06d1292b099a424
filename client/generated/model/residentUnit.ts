/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type ResidentUnit = {
  id: string;
  condominium_id: string;
  label: string;
};
