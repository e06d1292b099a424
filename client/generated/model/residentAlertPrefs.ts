/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type ResidentAlertPrefs = {
  visitor_registered: boolean;
  remote_battery_low: boolean;
  package_arrived: boolean;
  plate_rotation: boolean;
  message: boolean;
};
