/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type ListOccurrencesParams = {
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};
