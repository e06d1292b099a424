/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

/**
 * Alerts of other types stay unread
 */
export type MarkAllAlertsReadBodyType = 'visitor_registered' | 'remote_battery_low' | 'package_arrived' | 'plate_rotation' | 'message';