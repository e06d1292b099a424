/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { ListVisitorsStatus } from './listVisitorsStatus.ts';

export type ListVisitorsParams = {
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  status?: ListVisitorsStatus;
  /**
   * Words of a name, or a phone, e-mail or document, however it is spelt
   * @minLength 0
   * @maxLength 254
   */
  q?: string;
};
