/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type SetPushTokenBody = {
  push_token: string | null;
};
