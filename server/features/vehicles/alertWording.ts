import { type AlertWords, type Day, formatDay, type Language } from '@concierge/rules';

export interface RotationAlertParams {
  plate: string;
  /** The restricted day. */
  date: Day;
}

export function wordRotationAlert({ plate, date }: RotationAlertParams): AlertWords {
  const when = (language: Language) => formatDay(date, language, { weekday: true, year: false });
  return {
    title: { pt: 'Rodízio de veículos', en: 'Plate rotation' },
    body: {
      pt: `O veículo ${plate} está no rodízio na ${when('pt')}.`,
      en: `The vehicle ${plate} is restricted on ${when('en')}.`,
    },
  };
}
