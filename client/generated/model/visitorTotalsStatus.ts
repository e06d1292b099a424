/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

/**
 * Active while any registration is; otherwise that of the latest. As of the range's end, unless it includes today
 */
export type VisitorTotalsStatus = 'active' | 'expired' | 'cancelled';