/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type AccessLogMethod = 'tag' | 'remote' | 'face' | 'qr' | 'operator';