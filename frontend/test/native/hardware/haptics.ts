export const NotificationFeedbackType = { Success: 'success', Error: 'error' };

export const notificationAsync = jest.fn(async (_type: string) => undefined);
export const selectionAsync = jest.fn(async () => undefined);
