/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

/**
 * `no_exit`: they entered before the range, at `last_arrived_at`, and no exit is recorded
 */
export type VisitorTotalsAttendance = 'came' | 'expected' | 'did_not_come' | 'no_exit';