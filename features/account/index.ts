import type { Feature } from '@concierge/ui';
import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { SwitchUnit } from './components/switchUnit';
import { strings } from './strings';

export const account: Feature = {
  name: 'account',
  strings,
  accent: 'purple',
  icon: faBuilding,
  home: { action: SwitchUnit },
};
