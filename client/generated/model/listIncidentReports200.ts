/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { IncidentReport } from './incidentReport.ts';

export type ListIncidentReports200 = {
  items: IncidentReport[];
  /** @nullable */
  next_cursor: string | null;
};
