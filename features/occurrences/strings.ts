import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('occurrences', {
  en: {
    title: 'Occurrences',
    one: 'Occurrence',
    add: 'New occurrence',
    send: 'Send',
    sent: 'Occurrence sent',
    empty: { title: 'No occurrences yet', body: 'Send management a suggestion, a complaint or a request.' },
    field: { type: 'Type', subject: 'Subject', body: 'Description', status: 'Status', opened: 'Sent' },
    type: { suggestion: 'Suggestion', complaint: 'Complaint', request: 'Request', other: 'Other' },
    status: { open: 'Open', in_progress: 'In progress', answered: 'Answered', closed: 'Closed' },
    photos: {
      label: 'Photos (optional)',
      count: '{{taken}} of {{most}} photos',
      one: 'Photo {{number}}',
      remove: 'Remove photo {{number}}',
      gone: 'Photo {{number}} is no longer on this device. Remove it, and add it again.',
    },
    replies: { title: 'Replies from management', none: 'No reply yet. It will show here.' },
  },
  pt: {
    title: 'Ocorrências',
    one: 'Ocorrência',
    add: 'Nova ocorrência',
    send: 'Enviar',
    sent: 'Ocorrência enviada',
    empty: {
      title: 'Nenhuma ocorrência ainda',
      body: 'Envie uma sugestão, reclamação ou solicitação à administração.',
    },
    field: { type: 'Tipo', subject: 'Assunto', body: 'Descrição', status: 'Situação', opened: 'Enviada em' },
    type: { suggestion: 'Sugestão', complaint: 'Reclamação', request: 'Solicitação', other: 'Outro' },
    status: { open: 'Aberta', in_progress: 'Em andamento', answered: 'Respondida', closed: 'Encerrada' },
    photos: {
      label: 'Fotos (opcional)',
      count: '{{taken}} de {{most}} fotos',
      one: 'Foto {{number}}',
      remove: 'Remover foto {{number}}',
      gone: 'A foto {{number}} não está mais neste aparelho. Remova-a e adicione de novo.',
    },
    replies: { title: 'Respostas da administração', none: 'Ainda sem resposta. Ela aparecerá aqui.' },
  },
});
