/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

/**
 * Null when not cancelled, or when the reason is unknown
 */
export type VisitorCancelReason = 'resident' | 'staff' | 'host_left' | 'handover' | null;