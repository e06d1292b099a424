import type { SenderRole } from '@concierge/rules';
import type { Instant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    messages: {
      id: string;
      condominium_id: string;
      /** Null for every unit. */
      unit_id: string | null;
      sender_role: SenderRole;
      subject: string;
      body: string;
      sent_at: Instant;
      /** Null once everyone has been alerted. */
      units_to_alert: string[] | null;
    };
  }
}
