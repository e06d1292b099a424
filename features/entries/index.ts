import { links } from '@concierge/rules';
import type { Feature } from '@concierge/ui';
import { faDoorOpen } from '@fortawesome/free-solid-svg-icons/faDoorOpen';
import { strings } from './strings';

export const entries: Feature = {
  name: 'entries',
  strings,
  accent: 'indigo',
  icon: faDoorOpen,
  follows: { passages: ['/access-logs'] },
  home: { tile: links.entries },
};
