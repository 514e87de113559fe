import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const haptics = {
  playSuccess() {
    // Feedback is optional: a device without a vibrator must not fail the write that it confirms.
    notificationAsync(NotificationFeedbackType.Success).catch(() => {});
  },
};
