/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type CreateOccurrenceBodyType = 'suggestion' | 'complaint' | 'request' | 'other';