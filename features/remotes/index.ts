import { links } from '@concierge/rules';
import type { Feature } from '@concierge/ui';
import { faBatteryQuarter } from '@fortawesome/free-solid-svg-icons/faBatteryQuarter';
import { RemotesHomeCard } from './components/remotesHomeCard';
import { strings } from './strings';

export const remotes: Feature = {
  name: 'remotes',
  strings,
  accent: 'amber',
  icon: faBatteryQuarter,
  follows: { remotes: ['/remotes'] },
  home: { cards: [RemotesHomeCard] },
  alertLinks: { remote_battery_low: links.remote },
};
