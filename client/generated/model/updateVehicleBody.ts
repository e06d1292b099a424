/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { UpdateVehicleBodyType } from './updateVehicleBodyType.ts';

export type UpdateVehicleBody = {
  plate?: string;
  /**
     * @minLength 1
     * @maxLength 40
     */
  make?: string;
  /**
     * @minLength 1
     * @maxLength 60
     */
  model?: string;
  /**
     * @minLength 1
     * @maxLength 30
     */
  color?: string;
  type?: UpdateVehicleBodyType;
};
