/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export interface VisitDay {
  date: string;
  /**
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  visits: number;
}
