import { ApiError } from '../http/apiError';

/** Whether asking again may work: the server was out of reach, busy or at fault. */
export const isWorthRetrying = (error: unknown): error is ApiError =>
  error instanceof ApiError && (error.offline || error.status === 429 || error.status >= 500);

/** The wait after so many failures in a row: 1 second, doubling up to 30, or as long as the server asks. */
export const retryDelayMs = (failures: number, error?: ApiError) =>
  Math.max(Math.min(2 ** (failures - 1), 30), error?.retryAfter ?? 0) * 1_000;
