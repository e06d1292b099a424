/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type UpdateVisitorBody = {
  /**
     * @minLength 1
     * @maxLength 120
     */
  name?: string;
  document?: string;
  /** @nullable */
  phone?: string | null;
  /** ISO 8601. Without an offset it is the condominium's local time. */
  valid_from?: string;
  /** ISO 8601. Without an offset it is the condominium's local time. */
  valid_until?: string;
  /**
     * False when left out of a new visitor
     * @nullable
     */
  recurring?: boolean | null;
};
