import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('calendar', {
  en: {
    daysIn_one: '1 day in {{month}}',
    daysIn_other: '{{count}} days in {{month}}',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    earlierYears: 'Earlier years',
    laterYears: 'Later years',
    jump: '{{month}}: choose month and year',
  },
  pt: {
    daysIn_one: '1 dia em {{month}}',
    daysIn_other: '{{count}} dias em {{month}}',
    previousMonth: 'Mês anterior',
    nextMonth: 'Próximo mês',
    earlierYears: 'Anos anteriores',
    laterYears: 'Próximos anos',
    jump: '{{month}}: escolher mês e ano',
  },
});
