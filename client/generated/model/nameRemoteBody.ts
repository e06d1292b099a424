/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type NameRemoteBody = {
  /** @nullable */
  label: string | null;
};
