import { pushService } from '@/src/device/push';
import {
  requestPermissionsAsync,
  setNotificationChannelAsync,
  tapNotification,
  tray,
} from '../hardware/notifications';

const message = { workOrderId: 'job-7', title: 'New work order', body: 'WO-7 Grease bearings' };

describe('push', () => {
  afterEach(() => pushService.unregister());

  test('makes its channel before asking, then shows a message and tells its handlers', async () => {
    expect(await pushService.register()).toBe(true);
    expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      requestPermissionsAsync.mock.invocationCallOrder[0],
    );

    const handler = jest.fn();
    const stop = pushService.onMessage(handler);
    await pushService.deliver(message);
    stop();
    await pushService.deliver(message);
    expect(handler.mock.calls).toEqual([[message]]);
    expect([...tray.values()]).toMatchObject([{ title: message.title, body: message.body }]);
  });

  test('shows nothing without permission, and clears the tray on unregistering', async () => {
    requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    expect(await pushService.register()).toBe(false);
    await pushService.deliver(message);
    expect(tray.size).toBe(0);

    await pushService.register();
    await pushService.deliver(message);
    await pushService.unregister();
    await pushService.deliver(message);
    expect(tray.size).toBe(0);
  });

  test('the tap that started the app opens its job once', async () => {
    await pushService.register();
    await pushService.deliver(message);
    tapNotification('job-7');

    const open = jest.fn();
    pushService.onOpen(open)();
    pushService.onOpen(open)();
    expect(open.mock.calls).toEqual([['job-7']]);
  });
});
