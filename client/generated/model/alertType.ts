/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type AlertType = 'visitor_registered' | 'remote_battery_low' | 'package_arrived' | 'plate_rotation' | 'message';