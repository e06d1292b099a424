/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { VisitorCancelReason } from './visitorCancelReason.ts';
import type { VisitorStatus } from './visitorStatus.ts';

export interface Visitor {
  id: string;
  unit_id: string;
  /** The resident, or null for a visitor registered at the gate */
  created_by: string | null;
  name: string;
  document: string;
  /** @nullable */
  phone: string | null;
  valid_from: string;
  valid_until: string;
  recurring: boolean;
  status: VisitorStatus;
  /** Null when not cancelled, or when the reason is unknown */
  cancel_reason: VisitorCancelReason;
  created_at: string;
}
