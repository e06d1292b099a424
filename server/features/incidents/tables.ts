import type { Instant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    incident_reports: {
      id: string;
      condominium_id: string;
      title: string;
      body: string;
      occurred_at: Instant;
    };
  }
}
