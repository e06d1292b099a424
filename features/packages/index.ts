import { links } from '@concierge/rules';
import type { Feature } from '@concierge/ui';
import { faBox } from '@fortawesome/free-solid-svg-icons/faBox';
import { strings } from './strings';

export const packages: Feature = {
  name: 'packages',
  strings,
  accent: 'amber',
  icon: faBox,
  follows: { packages: ['/packages'] },
  inboxLink: links.packages,
  alerts: {
    package_arrived: {
      link: links.package,
      chip: { en: 'Packages', pt: 'Encomendas' },
      toggle: { en: 'Packages', pt: 'Encomendas' },
    },
  },
};
