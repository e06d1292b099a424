/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type SetPushTokenBody = {
  /** @nullable */
  push_token: string | null;
};
