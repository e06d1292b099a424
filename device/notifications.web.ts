import type { Notifications } from './types';

export const notifications: Notifications = {
  permission: async () => 'unavailable',
  ask: async () => 'unavailable',
  openSettings: async () => undefined,
  show: async () => false,
  dismiss: async () => undefined,
  onTap: () => () => undefined,
};
