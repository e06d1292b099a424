/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

/**
 * Some fields of that record as of a standing alert: a remote's level and condition
 */
export type AlertRecord = {[key: string]: unknown};
