import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { Tray } from './types';

const CHANNEL = 'updates';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const tray: Tray = {
  isPermitted: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Student Part Time Job',
      importance: Notifications.AndroidImportance.HIGH,
    });
    // Android reports "denied" before it has ever asked, so the status can't decide this.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async show({ id, title, body, path }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path } },
      trigger: { channelId: CHANNEL },
    });
  },

  onTap(open) {
    function follow(response: Notifications.NotificationResponse | null) {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(path);
    }
    // The tap that launched the app came before any listener.
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },

  clear: () => Notifications.dismissAllNotificationsAsync(),

  canOfferPermission: () => true,

  offerPermission: () => Linking.openSettings(),
};
