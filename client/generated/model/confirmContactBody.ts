/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type ConfirmContactBody = {
  identifier: string;
  code: string;
};
