import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('calendar', {
  en: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    earlierYears: 'Earlier years',
    laterYears: 'Later years',
    jump: '{{month}}: choose month and year',
  },
  pt: {
    previousMonth: 'Mês anterior',
    nextMonth: 'Próximo mês',
    earlierYears: 'Anos anteriores',
    laterYears: 'Próximos anos',
    jump: '{{month}}: escolher mês e ano',
  },
});
