import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('profile', {
  en: {
    title: 'Profile',
    notifications: {
      title: 'Notify me about',
      note: 'A type that is off makes no notification. Its alerts still reach your inbox.',
      visitor_registered: 'New visitors',
      remote_battery_low: 'Low remote battery',
      package_arrived: 'Packages',
      plate_rotation: 'Plate rotation',
      message: 'Messages',
    },
    signOut: {
      title: 'Sign out?',
      body: 'This phone will stop getting alerts, and you will need a new code to come back.',
    },
  },
  pt: {
    title: 'Perfil',
    notifications: {
      title: 'Quero ser notificado sobre',
      note: 'Um tipo desligado não gera notificação, mas continua aparecendo em Avisos.',
      visitor_registered: 'Novos visitantes',
      remote_battery_low: 'Bateria fraca do controle',
      package_arrived: 'Encomendas',
      plate_rotation: 'Rodízio de veículos',
      message: 'Mensagens',
    },
    signOut: {
      title: 'Sair da conta?',
      body: 'Este celular deixa de receber avisos, e você vai precisar de um novo código para voltar.',
    },
  },
});
