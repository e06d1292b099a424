/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export interface IncidentReport {
  id: string;
  condominium_id: string;
  title: string;
  body: string;
  occurred_at: string;
}
