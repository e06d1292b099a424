import type { AlertType, AlertWords, Language } from '@concierge/rules';
import { alertWordings } from '../alertWordings.ts';

/** What each type of alert stores. */
export type AlertParams = { [Type in AlertType]: Parameters<(typeof alertWordings)[Type]>[0] };

const wordings: { [Type in AlertType]: (params: AlertParams[Type]) => AlertWords } = alertWordings;

interface StoredAlert<Type extends AlertType> {
  type: Type;
  params: AlertParams[Type] & { record?: Record<string, unknown> };
  read_at: string | null;
  settled_at: string | null;
}

/** A stored alert as its reader gets it, with a title and body in their language. */
export function wordAlert<Type extends AlertType, Rest>(alert: Rest & StoredAlert<Type>, language: Language) {
  const { title, body } = wordings[alert.type](alert.params);
  return {
    ...alert,
    title: title[language],
    body: body[language],
    record: alert.settled_at ? undefined : alert.params.record,
    read_at: alert.read_at ?? alert.settled_at,
  };
}
