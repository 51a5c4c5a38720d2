import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export type Haptics = Record<'tick' | 'right' | 'wrong', () => void>;

/** Every buzz repeats something on screen, so a device without a motor misses nothing. */
const play = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics: Haptics = {
  tick: () => play(selectionAsync()),
  right: () => play(notificationAsync(NotificationFeedbackType.Success)),
  wrong: () => play(notificationAsync(NotificationFeedbackType.Error)),
};
