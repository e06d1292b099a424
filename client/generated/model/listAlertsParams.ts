/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { ListAlertsType } from './listAlertsType.ts';

export type ListAlertsParams = {
  type?: ListAlertsType;
  unread?: boolean;
  cursor?: string;
  limit?: number;
};
