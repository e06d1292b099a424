import { links } from '@concierge/rules';
import type { Feature } from '@concierge/ui';
import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { strings } from './strings';

export const reservations: Feature = {
  name: 'reservations',
  strings,
  accent: 'green',
  icon: faCalendarCheck,
  follows: { reservations: ['/reservations', '/common-areas'] },
  home: { tile: links.reservations, shownWhen: (condominium) => condominium.reservations_enabled },
};
