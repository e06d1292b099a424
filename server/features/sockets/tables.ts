import type { Instant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    socket_tickets: { ticket_hash: string; session_id: string; expires_at: Instant };
  }
}
