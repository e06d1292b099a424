/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { ListAlertsType } from './listAlertsType.ts';
import type { ListAlertsUnread } from './listAlertsUnread.ts';

export type ListAlertsParams = {
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  type?: ListAlertsType;
  /** True keeps only the unread ones */
  unread?: ListAlertsUnread;
};
