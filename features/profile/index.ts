import { links } from '@concierge/rules';
import type { Feature } from '@concierge/ui';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { strings } from './strings';

export const profile: Feature = {
  name: 'profile',
  strings,
  accent: 'purple',
  icon: faUser,
  follows: { housemates: ['/housemates'] },
  home: { tile: links.profile },
};
