export const AndroidImportance = { HIGH: 6 };

export const tray = new Map<string, { title: string; body: string; data: object }>();
const tapListeners = new Set<(response: object) => void>();
let lastResponse: object | null = null;

export function tapNotification(identifier: string) {
  const response = { notification: { request: { content: tray.get(identifier) } } };
  lastResponse = response;
  tapListeners.forEach((listener) => listener(response));
}

export const setNotificationChannelAsync = jest.fn(async () => null);
export const setNotificationHandler = jest.fn();
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const scheduleNotificationAsync = async ({ identifier, content }) =>
  void tray.set(identifier, content);
export const dismissAllNotificationsAsync = async () => tray.clear();
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => void (lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
