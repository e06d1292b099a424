/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { ListAccessLogsDirection } from './listAccessLogsDirection.ts';
import type { ListAccessLogsNameOnly } from './listAccessLogsNameOnly.ts';

export type ListAccessLogsParams = {
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  /** The first local day. Left out, since history starts */
  from?: string;
  /** The last local day, included. Left out, today */
  to?: string;
  /**
   * Words of a name, in any case, with or without accents
   * @minLength 0
   * @maxLength 120
   */
  person?: string;
  direction?: ListAccessLogsDirection;
  /**
   * Covers all of that person's registrations
   * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
   */
  visitor_id?: string;
  /** Only people whom an operator recorded by name alone */
  name_only?: ListAccessLogsNameOnly;
};
