/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { Alert } from './alert.ts';

export type ListAlerts200 = {
  items: Alert[];
  /** @nullable */
  next_cursor: string | null;
  /**
     * Of the whole inbox
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  unread_count: number;
  /** Only types that have unread alerts */
  unread_by_type: Partial<Record<'visitor_registered' | 'remote_battery_low' | 'package_arrived' | 'plate_rotation' | 'message', number>>;
};
