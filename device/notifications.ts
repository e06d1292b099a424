import * as System from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NotificationPermission, Notifications } from './types';

const channelId = 'alerts';

System.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android still reports the permission as granted when the resident blocks the channel. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await System.getNotificationChannelAsync(channelId);
  return channel?.importance === System.AndroidImportance.NONE;
}

/** On Android `granted` can stay true while notifications are switched off; the status covers both. */
async function permissionOf({
  status,
}: System.NotificationPermissionsStatus): Promise<NotificationPermission> {
  if (await isChannelBlocked()) return 'denied';
  return status === 'undetermined' ? 'unasked' : status;
}

const permission = async () => permissionOf(await System.getPermissionsAsync());

export const notifications: Notifications = {
  permission,

  async ask(name) {
    // Android puts its question only once a channel exists.
    await System.setNotificationChannelAsync(channelId, { name, importance: System.AndroidImportance.HIGH });
    // Android reports "denied" before it has ever asked, so the status alone cannot decide.
    const current = await System.getPermissionsAsync();
    return permissionOf(
      !current.granted && current.canAskAgain ? await System.requestPermissionsAsync() : current,
    );
  },

  openSettings: () => Linking.openSettings(),

  async show({ id, ...content }) {
    if ((await permission()) !== 'granted') return false;
    await System.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: true },
      trigger: { channelId },
    });
    return true;
  },

  async dismiss(ids) {
    if (!ids) return System.dismissAllNotificationsAsync();
    const shown = (await System.getPresentedNotificationsAsync()).map(({ request }) => request.identifier);
    await Promise.all(
      shown.filter((id) => ids.includes(id)).map((id) => System.dismissNotificationAsync(id)),
    );
  },

  onTap(listener) {
    const hear = (response: System.NotificationResponse | null) => {
      if (!response) return;
      System.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    };
    hear(System.getLastNotificationResponse());
    const subscription = System.addNotificationResponseReceivedListener(hear);
    return () => subscription.remove();
  },
};
