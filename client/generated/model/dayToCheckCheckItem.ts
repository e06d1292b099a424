/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type DayToCheckCheckItem = 'no_exit' | 'no_entry' | 'long_stay' | 'name_only' | 'unit_unsure';