/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type RefusalFields = {[key: string]: string};
