/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { PanicEventStatus } from './panicEventStatus.ts';

export interface PanicEvent {
  id: string;
  resident_id: string;
  /** @nullable */
  lat: number | null;
  /** @nullable */
  lng: number | null;
  status: PanicEventStatus;
  created_at: string;
  acknowledged_at: string | null;
  closed_at: string | null;
  /**
     * Lets a sender whose reply was lost recognise its alarm
     * @nullable
     */
  idempotency_key: string | null;
  /** When an operator first acknowledged any of the resident's alarms while this one was open */
  answered_at: string | null;
}
