import type { OccurrenceStatus, OccurrenceType } from '@concierge/rules';
import type { ColumnType } from 'kysely';
import type { Instant, Json } from '../../database/tables.ts';

declare module '../../database/tables.ts' {
  interface Tables {
    occurrences: {
      id: string;
      resident_id: string;
      /** Where the resident lived when they opened it. */
      unit_id: string;
      type: OccurrenceType;
      subject: string;
      body: string;
      photos: Json<string[]>;
      status: OccurrenceStatus;
      /** Oldest first. */
      replies: ColumnType<{ body: string; created_at: string }[], never, string>;
      created_at: Instant;
    };
  }
}
