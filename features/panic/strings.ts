import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('panic', {
  en: {
    title: 'Panic',
    purpose: 'Call the operator for help',
    hold: {
      label: 'Hold for 3 seconds',
      holding: 'Keep holding',
      first: 'The operator is told at once that {{name}} needs help at {{unit}}. Let go to cancel.',
      again: 'Still need help? Hold to send again.',
    },
    ask: {
      open: 'Send without holding',
      title: 'Send a panic alert?',
      body: 'The operator will be told that {{name}} needs help at {{unit}}.',
      action: 'Send alert',
    },
    location: {
      unasked: 'Allow location so that the operator sees where you are.',
      denied: 'Location is off. The alert goes without it.',
      allow: 'Allow',
    },
    sending: { title: 'Sending your alert…', body: 'This takes a few seconds.' },
    retrying: {
      title: 'No connection; call the concierge',
      body: 'Your alert has not been confirmed. The app keeps trying for a minute.',
    },
    failed: { title: 'Alert not sent', body: 'The app has stopped trying. Call the concierge now.' },
    sent: { title: 'Alert sent, operator notified', body: 'Waiting for the operator to answer.' },
    unanswered: {
      title: 'No operator has answered',
      body: 'Your alert was sent, but nobody has taken it yet. Call the concierge now.',
    },
    unknown: {
      title: 'Cannot tell whether anyone has answered',
      body: 'Your alert was sent, but the app has since lost its connection. Call the concierge now.',
    },
    call: 'Call',
    news: { sent: 'Panic alert sent', acknowledged: 'An operator answered', closed: 'Panic alert closed' },
    dismiss: 'Dismiss',
    refused: 'The app can no longer send alerts for this unit. Call the concierge now: {{phone}}.',
    acknowledged: { title: 'The operator has seen your alert', body: 'Keep your phone close by.' },
    closed: { title: 'Alert closed', body: 'The operator has closed this alert.' },
    limited: {
      title: 'You have just sent an alert',
      wait: 'Too soon for a new one. You can send another in {{seconds}} s.',
      over: 'You can send another now.',
    },
    steps: { tried: 'Tried', sent: 'Sent', acknowledged: 'Acknowledged', closed: 'Closed' },
  },
  pt: {
    title: 'Pânico',
    purpose: 'Peça ajuda ao operador',
    hold: {
      label: 'Segure por 3 segundos',
      holding: 'Continue segurando',
      first: 'O operador sabe na hora que {{name}} precisa de ajuda: {{unit}}. Solte para cancelar.',
      again: 'Ainda precisa de ajuda? Segure para enviar de novo.',
    },
    ask: {
      open: 'Enviar sem segurar',
      title: 'Enviar um alerta de pânico?',
      body: 'O operador será avisado de que {{name}} precisa de ajuda: {{unit}}.',
      action: 'Enviar alerta',
    },
    location: {
      unasked: 'Permita a localização para o operador ver onde você está.',
      denied: 'A localização está desligada. O alerta vai sem ela.',
      allow: 'Permitir',
    },
    sending: { title: 'Enviando seu alerta…', body: 'Leva poucos segundos.' },
    retrying: {
      title: 'Sem conexão; ligue para a portaria',
      body: 'Seu alerta ainda não foi confirmado. O app continua tentando por um minuto.',
    },
    failed: { title: 'Alerta não enviado', body: 'O app parou de tentar. Ligue agora para a portaria.' },
    sent: { title: 'Alerta enviado, operador notificado', body: 'Aguardando a resposta do operador.' },
    unanswered: {
      title: 'Nenhum operador respondeu',
      body: 'Seu alerta foi enviado, mas ninguém atendeu ainda. Ligue agora para a portaria.',
    },
    unknown: {
      title: 'Não dá para saber se alguém respondeu',
      body: 'Seu alerta foi enviado, mas depois o app ficou sem conexão. Ligue agora para a portaria.',
    },
    call: 'Ligar',
    news: {
      sent: 'Alerta de pânico enviado',
      acknowledged: 'Um operador respondeu',
      closed: 'Alerta de pânico encerrado',
    },
    dismiss: 'Dispensar aviso',
    refused: 'O app não pode mais enviar alertas por esta unidade. Ligue agora para a portaria: {{phone}}.',
    acknowledged: { title: 'O operador viu seu alerta', body: 'Mantenha o celular por perto.' },
    closed: { title: 'Alerta encerrado', body: 'O operador encerrou este alerta.' },
    limited: {
      title: 'Você acabou de enviar um alerta',
      wait: 'Ainda é cedo para um novo. Você poderá enviar outro em {{seconds}} s.',
      over: 'Você já pode enviar outro.',
    },
    steps: { tried: 'Tentativa', sent: 'Enviado', acknowledged: 'Em atendimento', closed: 'Encerrado' },
  },
});
