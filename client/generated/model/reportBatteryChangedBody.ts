/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type ReportBatteryChangedBody = { [key: string]: unknown };
