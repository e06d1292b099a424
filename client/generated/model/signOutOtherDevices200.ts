/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type SignOutOtherDevices200 = {
  /**
     * How many sign-ins ended
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  signed_out: number;
};
