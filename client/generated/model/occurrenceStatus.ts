/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type OccurrenceStatus = 'open' | 'in_progress' | 'answered' | 'closed';