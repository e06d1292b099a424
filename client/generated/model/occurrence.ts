/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { OccurrenceRepliesItem } from './occurrenceRepliesItem.ts';
import type { OccurrenceStatus } from './occurrenceStatus.ts';
import type { OccurrenceType } from './occurrenceType.ts';

export interface Occurrence {
  id: string;
  resident_id: string;
  unit_id: string;
  type: OccurrenceType;
  subject: string;
  body: string;
  /** Paths to `GET`; staff find each under `/provider` */
  photos: string[];
  status: OccurrenceStatus;
  /**
     * The latest of management's replies
     * @nullable
     */
  reply: string | null;
  /** Oldest first */
  replies: OccurrenceRepliesItem[];
  created_at: string;
}
