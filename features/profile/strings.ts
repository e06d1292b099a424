import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('profile', {
  en: {
    title: 'Profile',
    name: 'Name',
    phone: 'Phone',
    email: 'E-mail',
    contactHint: 'You sign in with these, so a new phone or e-mail is confirmed with a code.',
    document: { label: 'Document', note: 'Set by management' },
    saved: 'Profile saved',
    photo: { yours: 'Your photo', none: 'No photo yet', saved: 'Photo saved' },
    code: {
      phone: 'Confirm your new phone',
      email: 'Confirm your new e-mail',
      body: 'Enter the 6-digit code that we sent to {{identifier}}.',
      field: 'Code',
      hint: 'Nothing came? Close this and save again for a new code.',
      action: 'Confirm',
      unconfirmed: 'Not changed yet. Save again to get a new code.',
    },
    notifications: {
      title: 'Notify me about',
      unit: 'These switches are for {{unit}}, {{condominium}}.',
      note: 'A type that is off makes no notification, e-mail or SMS. Its alerts still reach your inbox.',
    },
    signOutOthers: {
      label: 'Sign out other devices',
      title: 'Sign out your other devices?',
      body: 'Use this if you lost a phone. Every other device signed in as you will need a new code. This one stays signed in.',
      action: 'Sign them out',
      done: 'Other devices signed out',
    },
    signOut: {
      title: 'Sign out?',
      body: 'This phone will stop getting alerts, and you will need a new code to come back.',
    },
  },
  pt: {
    title: 'Perfil',
    name: 'Nome',
    phone: 'Telefone',
    email: 'E-mail',
    contactHint: 'Você entra com eles, por isso um novo telefone ou e-mail é confirmado com um código.',
    document: { label: 'Documento', note: 'Só a administração altera' },
    saved: 'Perfil salvo',
    photo: { yours: 'Sua foto', none: 'Ainda sem foto', saved: 'Foto salva' },
    code: {
      phone: 'Confirme o novo telefone',
      email: 'Confirme o novo e-mail',
      body: 'Digite o código de 6 números que enviamos para {{identifier}}.',
      field: 'Código',
      hint: 'Não chegou? Feche e salve de novo para receber outro.',
      action: 'Confirmar',
      unconfirmed: 'Ainda não foi alterado. Salve de novo para receber outro código.',
    },
    notifications: {
      title: 'Quero ser notificado sobre',
      unit: 'Estas opções valem para {{unit}}, {{condominium}}.',
      note: 'Um tipo desligado não gera notificação, e-mail nem SMS, mas continua aparecendo em Avisos.',
    },
    signOutOthers: {
      label: 'Desconectar outros aparelhos',
      title: 'Desconectar seus outros aparelhos?',
      body: 'Use se você perdeu um celular. Todos os outros aparelhos que entram como você vão precisar de um novo código. Este continua conectado.',
      action: 'Desconectar',
      done: 'Outros aparelhos desconectados',
    },
    signOut: {
      title: 'Sair da conta?',
      body: 'Este celular deixa de receber avisos, e você vai precisar de um novo código para voltar.',
    },
  },
});
