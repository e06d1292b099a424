/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { MessageSenderRole } from './messageSenderRole.ts';

export interface Message {
  id: string;
  condominium_id: string;
  /** Null for every unit */
  unit_id: string | null;
  sender_role: MessageSenderRole;
  subject: string;
  body: string;
  sent_at: string;
}
