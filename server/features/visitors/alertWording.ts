import { type AlertWords, type Day, formatDay, type Language, type Wording } from '@concierge/rules';

export interface VisitorAlertParams {
  name: string;
  /** The first and last local days of the pass. */
  from: Day;
  to: Day;
}

export function wordVisitorAlert({ name, from, to }: VisitorAlertParams): AlertWords {
  const date = (day: Day, language: Language) => formatDay(day, language, { short: true });
  const period: Wording =
    from === to
      ? { pt: `em ${date(from, 'pt')}`, en: `on ${date(from, 'en')}` }
      : {
          pt: `de ${date(from, 'pt')} a ${date(to, 'pt')}`,
          en: `from ${date(from, 'en')} to ${date(to, 'en')}`,
        };
  return {
    title: { pt: 'Visitante cadastrado', en: 'Visitor registered' },
    body: { pt: `${name} pode entrar ${period.pt}.`, en: `${name} may come in ${period.en}.` },
  };
}
