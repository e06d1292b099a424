import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('reservations', {
  en: {
    title: 'Reservations',
    one: 'Reservation',
    add: 'New reservation',
    empty: { title: 'No reservations yet', body: 'Pick a common area, a date and a free time.' },
    field: { status: 'Status', date: 'Date', time: 'Time' },
    status: { confirmed: 'Confirmed', ended: 'Ended', cancelled: 'Cancelled' },
    off: { title: 'Reservations are off', body: 'Your condominium does not take reservations in the app.' },
    limit: {
      rule: 'You can hold up to {{most}} future reservations at a time.',
      reached:
        'You already hold {{most}} future reservations. To book another, cancel one or wait until it begins.',
      see: 'See them',
    },
    areas: {
      title: 'Choose an area',
      hours: '{{length}} h slots, from {{opens}}:00 to {{closes}}:00',
      empty: { title: 'No common areas', body: 'Management has not listed any area to book yet.' },
      unknown: 'This area is not available',
    },
    slots: {
      title: 'Free start times',
      length: 'New reservation of {{length}} h',
      pickDay: 'Pick a date to see its free times.',
      none: 'No free times on this date. Try another.',
      confirm: 'Confirm reservation',
      passed: 'The time that you chose has passed. Choose another.',
      done: 'Reservation confirmed',
      final: 'This is too close to the start to be cancelled in the app.',
    },
    cancel: {
      until: 'You can cancel until {{when}}.',
      tooLate: 'The time to cancel ended on {{when}}. If you need to, talk to the concierge.',
      label: 'Cancel reservation',
      title: 'Cancel this reservation?',
      body: 'Other residents will be able to book this time.',
      keep: 'Keep it',
      done: 'Reservation cancelled',
    },
  },
  pt: {
    title: 'Reservas',
    one: 'Reserva',
    add: 'Nova reserva',
    empty: { title: 'Nenhuma reserva ainda', body: 'Escolha uma área comum, a data e um horário livre.' },
    field: { status: 'Situação', date: 'Data', time: 'Horário' },
    status: { confirmed: 'Confirmada', ended: 'Encerrada', cancelled: 'Cancelada' },
    off: { title: 'Reservas desativadas', body: 'Seu condomínio não aceita reservas pelo app.' },
    limit: {
      rule: 'Você pode ter até {{most}} reservas futuras ao mesmo tempo.',
      reached:
        'Você já tem {{most}} reservas futuras. Para fazer outra, cancele uma ou espere que ela comece.',
      see: 'Ver',
    },
    areas: {
      title: 'Escolha a área',
      hours: 'Períodos de {{length}} h, das {{opens}}:00 às {{closes}}:00',
      empty: { title: 'Nenhuma área comum', body: 'A administração ainda não cadastrou áreas para reserva.' },
      unknown: 'Esta área não está disponível',
    },
    slots: {
      title: 'Horários de início livres',
      length: 'Nova reserva de {{length}} h',
      pickDay: 'Escolha uma data para ver os horários livres.',
      none: 'Nenhum horário livre nesta data. Tente outra.',
      confirm: 'Confirmar reserva',
      passed: 'O horário que você escolheu já passou. Escolha outro.',
      done: 'Reserva confirmada',
      final: 'Falta pouco para o início: não será possível cancelar pelo app.',
    },
    cancel: {
      until: 'Você pode cancelar até {{when}}.',
      tooLate: 'O prazo para cancelar terminou em {{when}}. Se precisar, fale com a portaria.',
      label: 'Cancelar reserva',
      title: 'Cancelar esta reserva?',
      body: 'Outros moradores poderão reservar este horário.',
      keep: 'Manter',
      done: 'Reserva cancelada',
    },
  },
});
