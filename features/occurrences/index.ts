import { links } from '@concierge/rules';
import type { Feature } from '@concierge/ui';
import { faCommentDots } from '@fortawesome/free-solid-svg-icons/faCommentDots';
import { strings } from './strings';

export const occurrences: Feature = {
  name: 'occurrences',
  strings,
  accent: 'pink',
  icon: faCommentDots,
  follows: { occurrences: ['/occurrences'] },
  home: { tile: links.occurrences },
};
