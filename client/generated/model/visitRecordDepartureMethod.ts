/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type VisitRecordDepartureMethod = 'tag' | 'remote' | 'face' | 'qr' | 'operator' | null;