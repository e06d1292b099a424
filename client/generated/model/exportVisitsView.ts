/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type ExportVisitsView = 'visits' | 'visitors' | 'statement';