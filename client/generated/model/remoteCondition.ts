/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

/**
 * `silent` when the last reading was not low and is over 14 days old; `unheard` before the first
 */
export type RemoteCondition = 'ok' | 'low' | 'silent' | 'unheard';