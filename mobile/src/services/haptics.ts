import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A phone without a vibration motor rejects, which is no reason to stop.
const ignore = (): void => undefined;

export const haptics = {
  choice: (): void => void selectionAsync().catch(ignore),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  failure: (): void => void notificationAsync(NotificationFeedbackType.Error).catch(ignore),
};
