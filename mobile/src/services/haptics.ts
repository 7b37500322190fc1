import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Does nothing on a device with no motor. */
export const buzzForSuccess = () =>
  void notificationAsync(NotificationFeedbackType.Success).catch(() => {});
