/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { ThreadSenderRole } from './threadSenderRole.ts';

export interface Thread {
  id: string;
  condominium_id: string;
  /** Null for every unit */
  unit_id: string | null;
  sender_role: ThreadSenderRole;
  subject: string;
  body: string;
  sent_at: string;
  /** Some message of this thread has an unread alert */
  unread: boolean;
}
