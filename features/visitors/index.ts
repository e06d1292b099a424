import { links } from '@concierge/rules';
import type { Feature } from '@concierge/ui';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { strings } from './strings';

export const visitors: Feature = {
  name: 'visitors',
  strings,
  accent: 'blue',
  icon: faUserGroup,
  follows: { visitors: ['/visitors', '/passes'] },
  home: { tile: links.visitors },
  alerts: {
    visitor_registered: {
      link: links.visitor,
      shownAt: (id) => [links.visitors, links.newVisitor, links.visitor(id), links.editVisitor(id)],
      chip: { en: 'Visitors', pt: 'Visitantes' },
      toggle: { en: 'New visitors', pt: 'Novos visitantes' },
    },
  },
};
