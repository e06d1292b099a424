/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

/**
 * Expected until the pass or the range ends
 */
export type VisitorTotalsAttendance = 'came' | 'expected' | 'did_not_come';