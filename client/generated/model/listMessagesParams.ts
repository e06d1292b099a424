/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { ListMessagesSenderRole } from './listMessagesSenderRole.ts';

export type ListMessagesParams = {
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  sender_role?: ListMessagesSenderRole;
};
