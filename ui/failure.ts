import { common, currentLanguage } from '@concierge/i18n';

/** What the kit reads of the client's `ApiError`. */
export interface Failure {
  status?: number;
  code?: string;
  message?: string;
  offline?: boolean;
  fields?: Record<string, string>;
}

export function asFailure(error: unknown): Failure {
  return typeof error === 'object' && error !== null ? error : {};
}

/** A sentence for the resident. The server words its own refusals, in the reader's language. */
export function explainFailure(error: unknown): string {
  const t = common[currentLanguage()];
  const { offline, status, code, message } = asFailure(error);
  if (offline) return t('failure.offline');
  return status && status < 500 && code !== 'unexpected' && message ? message : t('failure.unknown');
}
