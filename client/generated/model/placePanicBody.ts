/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

/**
 * Coordinates that cannot be used are dropped, and the alarm still goes
 */
export type PlacePanicBody = {
  /**
     * @minimum -90
     * @maximum 90
     */
  lat?: number;
  /**
     * @minimum -180
     * @maximum 180
     */
  lng?: number;
};
