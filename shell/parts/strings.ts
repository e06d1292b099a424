import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('shell', {
  en: {
    tabs: { home: 'Home', inbox: 'Inbox', profile: 'Profile' },
    notFound: {
      title: 'This page does not exist',
      body: 'The link may be old or incomplete.',
      action: 'Go to Home',
    },
    crash: { title: 'Something went wrong', body: 'This screen could not be shown.' },
  },
  pt: {
    tabs: { home: 'Início', inbox: 'Avisos', profile: 'Perfil' },
    notFound: {
      title: 'Esta página não existe',
      body: 'O link pode estar antigo ou incompleto.',
      action: 'Ir para o início',
    },
    crash: { title: 'Algo deu errado', body: 'Não foi possível mostrar esta tela.' },
  },
});
