import { defineStrings } from '@concierge/i18n';

export const strings = defineStrings('packages', {
  en: {
    title: 'Packages',
    one: 'Package',
    all: 'All packages',
    gone: 'This package is no longer listed for your unit. It may have been meant for another.',
    waiting: 'Waiting at the concierge',
    collected: 'Collected',
    receivedAt: 'Arrived',
    collectedAt: 'Picked up',
    empty: { title: 'No packages yet', body: 'You get an alert when one arrives for your unit.' },
  },
  pt: {
    title: 'Encomendas',
    one: 'Encomenda',
    all: 'Todas as encomendas',
    gone: 'Esta encomenda não consta mais para a sua unidade. Ela pode ser de outra.',
    waiting: 'Aguardando na portaria',
    collected: 'Retirada',
    receivedAt: 'Chegou em',
    collectedAt: 'Retirada em',
    empty: {
      title: 'Nenhuma encomenda ainda',
      body: 'Você recebe um aviso quando chegar uma para a sua unidade.',
    },
  },
});
