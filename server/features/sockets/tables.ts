import type { Instant } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    /** A console's ticket has no session. */
    socket_tickets: { ticket_hash: string; session_id: string | null; expires_at: Instant };
  }
}
