import type { Feature } from '@concierge/ui';
import { faInbox } from '@fortawesome/free-solid-svg-icons/faInbox';
import { PermissionBanner } from './components/permissionBanner';
import { UnreadRow } from './components/unreadRow';
import { strings } from './strings';

export const inbox: Feature = {
  name: 'inbox',
  strings,
  accent: 'purple',
  icon: faInbox,
  follows: { alerts: ['/alerts'] },
  home: { cards: [PermissionBanner, UnreadRow] },
};
