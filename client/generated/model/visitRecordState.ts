/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type VisitRecordState = 'left' | 'inside' | 'no_exit';