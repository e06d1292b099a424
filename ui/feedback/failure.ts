import { common, currentLanguage } from '@concierge/i18n';

/** What the kit reads of the client's `ApiError`. */
export interface Failure {
  status?: number;
  code?: string;
  message?: string;
  offline?: boolean;
  fields?: Record<string, string>;
  recordId?: string;
}

export function asFailure(error: unknown): Failure {
  return typeof error === 'object' && error !== null ? error : {};
}

/** An error to throw from a form's save, which shows beside that field. */
export const fieldFailure = (name: string, message: string) =>
  Object.assign(new Error(message), { fields: { [name]: message } });

/** An error to throw from a form's save, which shows above the form's button. */
export const formFailure = (message: string) => fieldFailure('', message);

/** The server said no, so nothing was saved. After any other failure, the request may have gone through. */
export function isRefusal(error: unknown): boolean {
  const { status = 0 } = asFailure(error);
  return status >= 400 && status < 500;
}

/** A sentence for the resident. The server words its own reasons, in the reader's language; a proxy does not. */
export function explainFailure(error: unknown): string {
  const t = common[currentLanguage()];
  const { offline, status, code, message, fields = {} } = asFailure(error);
  if (offline) return t('failure.offline');
  const serversReason = status && code !== 'unexpected' ? message : undefined;
  return Object.values(fields)[0] ?? serversReason ?? t('failure.unknown');
}
