/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type GetPrivacyPolicy200 = {
  /** @nullable */
  url: string | null;
};
