/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { ExportVisitsFormat } from './exportVisitsFormat.ts';
import type { ExportVisitsView } from './exportVisitsView.ts';

export type ExportVisitsParams = {
  /** The first local day. Left out, since history starts */
  from?: string;
  /** The last local day, included. Left out, today */
  to?: string;
  /**
   * Covers all of that person's registrations. It takes a `person_id` too
   * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
   */
  visitor_id?: string;
  /**
   * Words of a name, in any case, with or without accents
   * @minLength 0
   * @maxLength 120
   */
  q?: string;
  format?: ExportVisitsFormat;
  /** A statement needs `visitor_id` */
  view?: ExportVisitsView;
};
