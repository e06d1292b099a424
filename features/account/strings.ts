import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('account', {
  en: {
    title: 'Account',
    identify: {
      title: 'Your concierge,\nclose at hand',
      body: 'Sign in with the e-mail or phone that your condominium has on file. We will send you a code.',
      field: 'E-mail or phone',
      hint: 'For a phone, include the area code.',
      action: 'Send code',
    },
    code: {
      title: 'Enter the code',
      body: 'Look for 6 digits sent to {{identifier}}. They are valid for 10 minutes.',
      field: 'Code',
      hint: 'Nothing came? Check that it is the one your condominium has on file.',
      action: 'Sign in',
      resend: 'Send a new code',
      resendIn: 'Send a new code in {{seconds}} s',
      resent: 'New code requested',
      change: 'Use another e-mail or phone',
    },
    units: {
      title: 'Choose a unit',
      body: 'You have more than one. You can switch at any time from Home.',
      switch: 'Switch unit',
      notEnabled: 'Not enabled',
    },
    people: {
      title: 'Who is using this device?',
      body: 'More than one person has used this e-mail or phone. Choose your name. If it is not here, sign out and come back with your own.',
    },
    notEnabled: {
      title: 'Your condominium is not enabled for this service',
      body: 'Ask the building manager whether the service is active, and which e-mail or phone they have for you.',
    },
    unreachable: {
      title: 'Could not reach the concierge',
      body: 'Check your connection and try again.',
    },
  },
  pt: {
    title: 'Conta',
    identify: {
      title: 'Sua portaria,\nsempre à mão',
      body: 'Entre com o e-mail ou o telefone cadastrado no seu condomínio. Vamos enviar um código.',
      field: 'E-mail ou telefone',
      hint: 'Se for telefone, inclua o DDD.',
      action: 'Enviar código',
    },
    code: {
      title: 'Digite o código',
      body: 'Procure os 6 números enviados para {{identifier}}. Eles valem por 10 minutos.',
      field: 'Código',
      hint: 'Não chegou? Confira se é o contato cadastrado no seu condomínio.',
      action: 'Entrar',
      resend: 'Enviar novo código',
      resendIn: 'Enviar novo código em {{seconds}} s',
      resent: 'Novo código solicitado',
      change: 'Usar outro e-mail ou telefone',
    },
    units: {
      title: 'Escolha a unidade',
      body: 'Você tem mais de uma. Dá para trocar quando quiser, no Início.',
      switch: 'Trocar de unidade',
      notEnabled: 'Não habilitado',
    },
    people: {
      title: 'Quem está usando este aparelho?',
      body: 'Mais de uma pessoa já usou este e-mail ou telefone. Escolha seu nome. Se ele não aparece, saia e entre com o seu contato.',
    },
    notEnabled: {
      title: 'Seu condomínio não está habilitado para este serviço',
      body: 'Pergunte ao síndico se o serviço está ativo e qual e-mail ou telefone consta no seu cadastro.',
    },
    unreachable: {
      title: 'Não foi possível falar com a portaria',
      body: 'Verifique a conexão e tente de novo.',
    },
  },
});
