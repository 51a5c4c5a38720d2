import { notifier } from './notifier';
import type { LocalPushService, PushMessage } from './push-types';

const handlers = new Set<(message: PushMessage) => void>();
let permission: Promise<boolean> | undefined;

export const pushService: LocalPushService = {
  register: () => (permission = notifier.requestPermission()),
  onMessage(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
  async unregister() {
    permission = undefined;
    // On a shared device, the next user must not find the last one's jobs in the tray.
    await notifier.dismissAll();
  },
  async deliver(message) {
    handlers.forEach((handler) => handler(message));
    if (await permission) await notifier.show(message);
  },
  onOpen: notifier.onTap,
};
