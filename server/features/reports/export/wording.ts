import type { Language, Wording } from '@concierge/rules';

const wordings = {
  visitsTitle: { pt: 'Relatório de visitas', en: 'Visit report' },
  visitorsTitle: { pt: 'Relatório de visitantes', en: 'Visitor report' },
  visits: { pt: 'Visitas', en: 'Visits' },
  visitors: { pt: 'Visitantes', en: 'Visitors' },
  visitor: { pt: 'Visitante', en: 'Visitor' },
  arrival: { pt: 'Chegada', en: 'Arrival' },
  departure: { pt: 'Saída', en: 'Departure' },
  stay: { pt: 'Duração', en: 'Stay' },
  minutes: { pt: 'Minutos', en: 'Minutes' },
  state: { pt: 'Situação', en: 'State' },
  arrivalGate: { pt: 'Portão de entrada', en: 'Entry gate' },
  arrivalMethod: { pt: 'Forma de entrada', en: 'Entry method' },
  departureGate: { pt: 'Portão de saída', en: 'Exit gate' },
  departureMethod: { pt: 'Forma de saída', en: 'Exit method' },
  note: { pt: 'Observação', en: 'Note' },
  days: { pt: 'Dias', en: 'Days' },
  totalTime: { pt: 'Tempo total', en: 'Total time' },
  lastVisit: { pt: 'Última visita', en: 'Last visit' },
  status: { pt: 'Cadastro', en: 'Status' },
  attendance: { pt: 'Presença', en: 'Attendance' },
  typicalStay: { pt: 'Duração típica', en: 'Typical stay' },
  insideNow: { pt: 'No local agora', en: 'Inside now' },
  withoutExit: { pt: 'Visitas sem saída', en: 'Visits without an exit' },
  inProgress: { pt: 'Visitas em andamento', en: 'Visits in progress' },
  loneExits: { pt: 'Saídas sem entrada', en: 'Exits without an entry' },
  longStayMinutes: { pt: 'Minutos em estadias de mais de 24 h', en: 'Minutes in stays over 24 h' },
  wholeMinutes: { pt: 'Minutos da visita inteira', en: 'Minutes of the whole stay' },
  insideSince: { pt: 'No local desde', en: 'Inside since' },
  about: { pt: 'Sobre este relatório', en: 'About this report' },
  since: { pt: '{}, desde {}', en: '{}, since {}' },
  outOf: { pt: 'de {}', en: 'of {}' },
  leftWithoutEntry: { pt: 'Saiu em {}, sem entrada registrada', en: 'Left on {}, no entry recorded' },
  until: { pt: 'Até {}', en: 'Until {}' },
  beganEarlier: { pt: 'Chegou antes do período', en: 'Began before the period' },
  empty: { pt: 'Nenhuma visita neste período.', en: 'No visits in this period.' },
  only: { pt: 'Somente: {}.', en: 'Only: {}.' },
  cut: { pt: 'O histórico começa em {}, data da mudança.', en: 'History starts on {}, the move-in date.' },
  issued: { pt: 'Emitido em {}', en: 'Issued on {}' },
  page: { pt: 'Página {} de {}', en: 'Page {} of {}' },
} satisfies Record<string, Wording>;

/** Words a phrase of the exports, putting the values in place of its `{}` marks. */
export const speaker =
  (language: Language) =>
  (phrase: keyof typeof wordings, ...values: (string | number)[]) =>
    wordings[phrase][language].replaceAll('{}', () => String(values.shift()));
