import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('query', {
  en: {
    gone: { title: 'No longer here', body: 'This is no longer listed for your unit.' },
    cut_one: 'Only the first row is on this phone. The rest need a connection.',
    cut_other: 'Only the first {{count}} rows are on this phone. The rest need a connection.',
    refused: 'Not available',
    notRefreshed: '{{reason}} Showing saved data.',
  },
  pt: {
    gone: { title: 'Não está mais aqui', body: 'Isto não consta mais para a sua unidade.' },
    cut_one: 'Só o primeiro item está neste celular. Os outros aparecem quando houver conexão.',
    cut_other:
      'Só os primeiros {{count}} itens estão neste celular. Os outros aparecem quando houver conexão.',
    refused: 'Indisponível',
    notRefreshed: '{{reason}} Mostrando dados salvos.',
  },
});
