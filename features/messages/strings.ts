import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('messages', {
  en: {
    title: 'Messages',
    one: 'Message',
    roles: { manager: 'Manager', janitor: 'Janitor', doorman: 'Doorman' },
    to: { unit: 'To your unit', everyone: 'To all residents' },
    thread: 'All messages from this sender',
    readOnly: 'Messages cannot be answered here.',
    empty: { title: 'No messages yet', body: 'What the manager, janitor and doorman send will be here.' },
  },
  pt: {
    title: 'Mensagens',
    one: 'Mensagem',
    roles: { manager: 'Síndico', janitor: 'Zelador', doorman: 'Porteiro' },
    to: { unit: 'Para a sua unidade', everyone: 'Para todos os moradores' },
    thread: 'Todas as mensagens deste remetente',
    readOnly: 'Não é possível responder por aqui.',
    empty: {
      title: 'Nenhuma mensagem ainda',
      body: 'O que o síndico, o zelador e o porteiro enviarem fica aqui.',
    },
  },
});
