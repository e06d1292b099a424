/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type ListIncidentReportsParams = {
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  /** The first local day. Left out, since history starts */
  from?: string;
  /** The last local day, included. Left out, today */
  to?: string;
};
