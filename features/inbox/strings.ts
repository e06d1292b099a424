import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('inbox', {
  en: {
    title: 'Inbox',
    channel: 'Alerts',
    onlyUnread: 'Unread',
    unread_one: '{{count}} unread',
    unread_other: '{{count}} unread',
    markAll: 'Mark all as read',
    seeAll: 'See all',
    since: 'Since {{when}}',
    elsewhere_one: '{{count}} unread alert in {{unit}}',
    elsewhere_other: '{{count}} unread alerts in {{unit}}',
    switch: 'Switch',
    switched: 'Now in {{unit}}',
    person: {
      title: 'Switch to {{name}}?',
      body: 'This alert is for {{name}}. This phone would stop acting as {{current}}, for Panic too.',
    },
    empty: {
      title: 'No alerts yet',
      body: 'Low batteries, visitors, packages and messages show up here as they happen.',
    },
    noMatch: { title: 'Nothing here', body: 'No alert matches these filters.', action: 'Show all alerts' },
    permission: {
      message: 'Notifications are off. Alerts still reach your inbox, but the phone will not tell you.',
      action: 'Turn on',
    },
  },
  pt: {
    title: 'Avisos',
    channel: 'Avisos',
    onlyUnread: 'Não lidos',
    unread_one: '{{count}} não lido',
    unread_other: '{{count}} não lidos',
    markAll: 'Marcar todos como lidos',
    seeAll: 'Ver todos',
    since: 'Desde {{when}}',
    elsewhere_one: '{{count}} aviso não lido em {{unit}}',
    elsewhere_other: '{{count}} avisos não lidos em {{unit}}',
    switch: 'Trocar',
    switched: 'Agora em {{unit}}',
    person: {
      title: 'Trocar para {{name}}?',
      body: 'Este aviso é para {{name}}. Este celular deixará de agir como {{current}}, inclusive no Pânico.',
    },
    empty: {
      title: 'Nenhum aviso ainda',
      body: 'Baterias fracas, visitantes, encomendas e mensagens aparecem aqui na hora.',
    },
    noMatch: {
      title: 'Nada por aqui',
      body: 'Nenhum aviso corresponde a estes filtros.',
      action: 'Mostrar todos os avisos',
    },
    permission: {
      message: 'As notificações estão desligadas. Os avisos chegam ao app, mas o celular não toca.',
      action: 'Ativar',
    },
  },
});
