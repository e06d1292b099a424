/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { ListReservationsStatus } from './listReservationsStatus.ts';

export type ListReservationsParams = {
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  status?: ListReservationsStatus;
};
