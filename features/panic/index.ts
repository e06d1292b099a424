import type { Feature } from '@concierge/ui';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { PanicButton } from './components/panicButton';
import { strings } from './strings';

export const panic: Feature = {
  name: 'panic',
  strings,
  accent: 'slate',
  icon: faTriangleExclamation,
  home: { lead: PanicButton },
};
