/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { MarkAllAlertsReadBodyType } from './markAllAlertsReadBodyType.ts';

export type MarkAllAlertsReadBody = {
  /** Alerts newer than this stay unread */
  up_to?: string;
  /** Alerts of other types stay unread */
  type?: MarkAllAlertsReadBodyType;
  /**
     * Alerts about other records stay unread
     * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
     */
  ref_id?: string;
};
