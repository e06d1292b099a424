import type { AlertType, AlertWords, Language } from '@concierge/rules';
import { alertWordings } from '../alertWordings.ts';

/** What each type of alert stores. */
export type AlertParams = { [Type in AlertType]: Parameters<(typeof alertWordings)[Type]>[0] };

const wordings: { [Type in AlertType]: (params: AlertParams[Type]) => AlertWords } = alertWordings;

/** Adds the title and body to a stored alert, in the reader's language. */
export function wordAlert<Type extends AlertType, Rest>(
  alert: Rest & { type: Type; params: AlertParams[Type] & { record?: Record<string, unknown> } },
  language: Language,
) {
  const { title, body } = wordings[alert.type](alert.params);
  return { ...alert, title: title[language], body: body[language], record: alert.params.record };
}
