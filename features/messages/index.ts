import { links } from '@concierge/rules';
import type { Feature } from '@concierge/ui';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { strings } from './strings';

export const messages: Feature = {
  name: 'messages',
  strings,
  accent: 'indigo',
  icon: faEnvelope,
  follows: { messages: ['/messages'], alerts: ['/messages/threads'] },
  inboxLink: links.messages,
  alerts: {
    message: {
      link: links.message,
      chip: { en: 'Messages', pt: 'Mensagens' },
      toggle: { en: 'Messages', pt: 'Mensagens' },
    },
  },
};
