import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('shell', {
  en: {
    tabs: {
      home: 'Home',
      inbox: 'Inbox',
      profile: 'Profile',
      inboxUnread_one: 'Inbox, {{count}} unread',
      inboxUnread_other: 'Inbox, {{count}} unread',
    },
    notFound: {
      title: 'This page does not exist',
      body: 'The link may be old or incomplete.',
      action: 'Go to Home',
    },
    crash: { title: 'Something went wrong', body: 'This screen could not be shown.' },
  },
  pt: {
    tabs: {
      home: 'Início',
      inbox: 'Avisos',
      profile: 'Perfil',
      inboxUnread_one: 'Avisos, {{count}} não lido',
      inboxUnread_other: 'Avisos, {{count}} não lidos',
    },
    notFound: {
      title: 'Esta página não existe',
      body: 'O link pode estar antigo ou incompleto.',
      action: 'Ir para o início',
    },
    crash: { title: 'Algo deu errado', body: 'Não foi possível mostrar esta tela.' },
  },
});
