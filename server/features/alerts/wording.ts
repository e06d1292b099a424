import {
  type AlertType,
  type Day,
  formatDay,
  type Language,
  type SenderRole,
  type Wording,
} from '@concierge/rules';

/** What each type of alert stores. Stored alerts are read for years, so fields are only ever added. */
export interface AlertParams {
  /** `battery_pct` is null for a receiver that reports only a flag. */
  remote_battery_low: {
    serial: string;
    label: string | null;
    battery_pct: number | null;
    battery_type?: string | null;
  };
  /** The first and last local days of the pass. */
  visitor_registered: { name: string; from: Day; to: Day };
  package_arrived: { carrier: string | null; collected?: boolean };
  /** `date` is the restricted day. */
  plate_rotation: { plate: string; date: Day };
  message: { sender_role: SenderRole; subject: string };
}

interface Words {
  title: Wording;
  body: Wording;
}

const senders: Record<SenderRole, Wording> = {
  manager: { pt: 'Mensagem do síndico', en: 'Message from the manager' },
  janitor: { pt: 'Mensagem do zelador', en: 'Message from the janitor' },
  doorman: { pt: 'Mensagem do porteiro', en: 'Message from the doorman' },
};

const writers: { [Type in AlertType]: (params: AlertParams[Type]) => Words } = {
  remote_battery_low({ serial, label, battery_pct, battery_type }) {
    const level: Wording =
      battery_pct === null
        ? { pt: 'está com a bateria fraca', en: 'has a low battery' }
        : { pt: `está com ${battery_pct}% de bateria`, en: `is at ${battery_pct}%` };
    const remote = label ? `“${label}” (${serial})` : serial;
    const type = battery_type ? ` (${battery_type})` : '';
    return {
      title: { pt: 'Controle com bateria fraca', en: 'Remote battery low' },
      body: {
        pt: `O controle ${remote} ${level.pt}. Troque a bateria${type} para não ficar do lado de fora.`,
        en: `The remote ${remote} ${level.en}. Replace the battery${type} so that the gate keeps opening.`,
      },
    };
  },

  visitor_registered({ name, from, to }) {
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
  },

  package_arrived({ carrier, collected }) {
    const from = carrier ? ` (${carrier})` : '';
    return {
      title: { pt: 'Chegou uma encomenda', en: 'A package arrived' },
      body: collected
        ? { pt: `A encomenda${from} já foi retirada.`, en: `The package${from} has been collected.` }
        : {
            pt: `Uma encomenda${from} espera por você na portaria.`,
            en: `A package${from} is waiting for you at the concierge.`,
          },
    };
  },

  plate_rotation({ plate, date }) {
    const when = (language: Language) => formatDay(date, language, { weekday: true, year: false });
    return {
      title: { pt: 'Rodízio de veículos', en: 'Plate rotation' },
      body: {
        pt: `O veículo ${plate} está no rodízio na ${when('pt')}.`,
        en: `The vehicle ${plate} is restricted on ${when('en')}.`,
      },
    };
  },

  message: ({ sender_role, subject }) => ({
    title: senders[sender_role],
    body: { pt: subject, en: subject },
  }),
};

/** Adds the title and body to a stored alert, in the reader's language. */
export function wordAlert<Type extends AlertType, Rest>(
  alert: Rest & { type: Type; params: AlertParams[Type] },
  language: Language,
) {
  const { title, body } = writers[alert.type](alert.params);
  return { ...alert, title: title[language], body: body[language] };
}
