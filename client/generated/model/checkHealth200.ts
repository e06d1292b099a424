/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { CheckHealth200Status } from './checkHealth200Status.ts';

export type CheckHealth200 = {
  status: CheckHealth200Status;
};
