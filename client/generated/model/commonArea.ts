/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export interface CommonArea {
  id: string;
  condominium_id: string;
  name: string;
  /**
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  slot_hours: number;
  /**
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  max_days_ahead: number;
  /**
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  cancel_cutoff_hours: number;
  /**
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  opens_hour: number;
  /**
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  closes_hour: number;
}
