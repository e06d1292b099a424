/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

/**
 * Active while any registration is; otherwise that of the latest. For a past range, as of its end
 */
export type VisitorTotalsStatus = 'active' | 'expired' | 'cancelled';