import { links } from '@concierge/rules';
import type { Feature } from '@concierge/ui';
import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { strings } from './strings';

export const reports: Feature = {
  name: 'reports',
  strings,
  accent: 'teal',
  icon: faChartSimple,
  follows: { passages: ['/visit-records'], visitors: ['/visit-records'], incidents: ['/incident-reports'] },
  home: { tile: links.reports },
};
