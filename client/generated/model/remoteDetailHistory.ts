/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { RemoteDetailHistoryReadingsItem } from './remoteDetailHistoryReadingsItem.ts';

export type RemoteDetailHistory = {
  from: string;
  to: string;
  readings: RemoteDetailHistoryReadingsItem[];
  alerts: string[];
  replacements: string[];
};
