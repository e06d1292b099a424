import { links } from '@concierge/rules';
import type { Feature } from '@concierge/ui';
import { faBatteryQuarter } from '@fortawesome/free-solid-svg-icons/faBatteryQuarter';
import { BatteryMessageNote } from './components/batteryMessageNote';
import { RemotesHomeCard } from './components/remotesHomeCard';
import { strings } from './strings';

export const remotes: Feature = {
  name: 'remotes',
  strings,
  accent: 'amber',
  icon: faBatteryQuarter,
  follows: { remotes: ['/remotes'] },
  home: { cards: [RemotesHomeCard] },
  alerts: {
    remote_battery_low: {
      link: links.remote,
      onHomeCard: true,
      chip: { en: 'Battery', pt: 'Bateria' },
      toggle: { en: 'Low remote battery', pt: 'Bateria fraca do controle' },
      ToggleNote: BatteryMessageNote,
    },
  },
};
