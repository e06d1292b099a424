import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('query', {
  en: {
    gone: { title: 'No longer here', body: 'This is no longer listed for your unit.' },
    refused: 'Not available',
    notRefreshed: '{{reason}} Showing saved data.',
  },
  pt: {
    gone: { title: 'Não está mais aqui', body: 'Isto não consta mais para a sua unidade.' },
    refused: 'Indisponível',
    notRefreshed: '{{reason}} Mostrando dados salvos.',
  },
});
