/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type ListAccessLogsNameOnly = '0' | '1' | 'true' | 'false';