/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type RemoteDetailHistoryReadingsItem = {
  at: string;
  /** @nullable */
  battery_pct: number | null;
  low: boolean;
};
