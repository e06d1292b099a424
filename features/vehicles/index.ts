import { links } from '@concierge/rules';
import type { Feature } from '@concierge/ui';
import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { strings } from './strings';

export const vehicles: Feature = {
  name: 'vehicles',
  strings,
  accent: 'slate',
  icon: faCar,
  follows: { vehicles: ['/vehicles'] },
  home: { tile: links.vehicles },
  alerts: {
    plate_rotation: {
      link: links.vehicle,
      chip: { en: 'Plate rotation', pt: 'Rodízio' },
      chipShownWhen: (condominium) => condominium.plate_rotation_city,
      toggle: { en: 'Plate rotation', pt: 'Rodízio de veículos' },
    },
  },
};
