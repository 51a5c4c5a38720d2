import * as Notifications from 'expo-notifications';
import { i18n } from '@/src/i18n';
import type { Notifier } from './push-types';

const CHANNEL = 'work-orders';

export const notifier: Notifier = {
  async requestPermission() {
    // Android 13 asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: i18n.t('device:notificationChannel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    // Without a handler, nothing shows while the app is open, which is when sync finds new work.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async show({ workOrderId, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: workOrderId,
      content: { title, body, data: { workOrderId } },
      trigger: { channelId: CHANNEL },
    });
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onTap(handler) {
    const open = (response: Notifications.NotificationResponse | null): void => {
      const workOrderId = response?.notification.request.content.data?.workOrderId;
      if (typeof workOrderId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler(workOrderId);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
