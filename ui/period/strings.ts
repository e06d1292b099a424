import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('period', {
  en: {
    preset: {
      today: 'Today',
      '7-days': '7 days',
      '30-days': '30 days',
      'this-month': 'This month',
      'last-month': 'Last month',
      all: 'All',
    },
    custom: 'Dates',
    choose: 'Choose dates',
    previous: 'Previous period',
    next: 'Next period',
    loading: 'Loading {{period}}…',
    firstTap: 'Tap one day, or the first and last days.',
    secondTap: 'Tap another day to make it a range.',
    show: 'Show {{period}}',
    wider: { '30-days': 'Show the last 30 days', all: 'Show all dates' },
    movedIn: 'Your history starts on {{day}}, when you moved in.',
  },
  pt: {
    preset: {
      today: 'Hoje',
      '7-days': '7 dias',
      '30-days': '30 dias',
      'this-month': 'Este mês',
      'last-month': 'Mês passado',
      all: 'Tudo',
    },
    custom: 'Datas',
    choose: 'Escolher datas',
    previous: 'Período anterior',
    next: 'Próximo período',
    loading: 'Carregando {{period}}…',
    firstTap: 'Toque em um dia, ou no primeiro e no último.',
    secondTap: 'Toque em outro dia para formar um período.',
    show: 'Ver {{period}}',
    wider: { '30-days': 'Ver os últimos 30 dias', all: 'Ver todas as datas' },
    movedIn: 'Seu histórico começa em {{day}}, quando você se mudou.',
  },
});
