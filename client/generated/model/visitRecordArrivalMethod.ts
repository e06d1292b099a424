/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type VisitRecordArrivalMethod = 'tag' | 'remote' | 'face' | 'qr' | 'operator';