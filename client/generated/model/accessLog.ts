/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { AccessLogDirection } from './accessLogDirection.ts';
import type { AccessLogMethod } from './accessLogMethod.ts';

export interface AccessLog {
  id: string;
  unit_id: string;
  visitor_id: string | null;
  remote_id: string | null;
  /** As it was recorded: a person's name, or a remote's */
  person_name: string;
  direction: AccessLogDirection;
  gate: string;
  method: AccessLogMethod;
  at: string;
}
