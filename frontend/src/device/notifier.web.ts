import type { Notifier } from './push-types';

const tapHandlers = new Set<(workOrderId: string) => void>();
const showing = new Set<Notification>();

/** iPhones give a page no notifications, and Android only allows them from a service worker. */
const isSupported = (): boolean => 'Notification' in window && !/Android/.test(navigator.userAgent);

export const notifier: Notifier = {
  requestPermission: async () => isSupported() && (await Notification.requestPermission()) === 'granted',

  async show({ workOrderId, title, body }) {
    const notification = new Notification(title, { body, tag: workOrderId });
    showing.add(notification);
    notification.onclose = () => showing.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapHandlers.forEach((handler) => handler(workOrderId));
    };
  },

  dismissAll: async () => showing.forEach((notification) => notification.close()),

  onTap(handler) {
    tapHandlers.add(handler);
    return () => void tapHandlers.delete(handler);
  },
};
