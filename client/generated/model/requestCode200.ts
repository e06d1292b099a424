/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type RequestCode200 = {
  /** As the server understood it */
  identifier: string;
};
