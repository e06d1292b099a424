/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type GetOtherSignIns200 = {
  shared_with: string[];
};
