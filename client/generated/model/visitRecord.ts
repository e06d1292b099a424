/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { VisitRecordArrivalMethod } from './visitRecordArrivalMethod.ts';
import type { VisitRecordDepartureMethod } from './visitRecordDepartureMethod.ts';
import type { VisitRecordState } from './visitRecordState.ts';

export interface VisitRecord {
  id: string;
  visitor_id: string;
  /** Finds this person as a `visitor_id` filter, whatever becomes of their registrations */
  person_id: string;
  /** The name that the entry was recorded under */
  visitor_name: string;
  arrived_at: string;
  left_at: string | null;
  state: VisitRecordState;
  /** The whole stay, between its two times without seconds; null without an exit */
  minutes: number | null;
  /** The part of `minutes` that lies inside the range */
  minutes_in_range: number | null;
  arrival_gate: string;
  arrival_method: VisitRecordArrivalMethod;
  /** @nullable */
  departure_gate: string | null;
  departure_method: VisitRecordDepartureMethod;
  /** The day it counts on: that of the arrival, or the range's first if it began earlier */
  day: string;
  began_before_range: boolean;
  /**
     * How many midnights the stay ran past, so far if inside; 0 with no exit recorded
     * @minimum -9007199254740991
     * @maximum 9007199254740991
     */
  nights: number;
  /** So long that it may be two missed events */
  over_24_hours: boolean;
}
