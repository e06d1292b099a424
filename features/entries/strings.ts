import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('entries', {
  en: {
    title: 'Entries',
    person: 'Person',
    direction: 'Direction',
    both: 'Entries and exits',
    done: 'Done',
    nameOnly: 'Let in by name alone',
    oneVisitor: 'One visitor',
    empty: {
      period: 'No entries in this period',
      filtered: 'No entries match these filters',
      body: 'Everyone who passes a gate for your unit shows here.',
    },
  },
  pt: {
    title: 'Acessos',
    person: 'Pessoa',
    direction: 'Sentido',
    both: 'Entradas e saídas',
    done: 'Pronto',
    nameOnly: 'Liberados só pelo nome',
    oneVisitor: 'Um visitante',
    empty: {
      period: 'Nenhum acesso neste período',
      filtered: 'Nenhum acesso com estes filtros',
      body: 'Todos que passam por um portão para a sua unidade aparecem aqui.',
    },
  },
});
