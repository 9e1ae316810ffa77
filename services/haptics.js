import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device with no vibrator rejects, which is no reason to disturb the user.
const quietly = (feedback) => () => void feedback().catch(() => {});

export const haptics = {
  selection: quietly(selectionAsync),
  success: quietly(() => notificationAsync(NotificationFeedbackType.Success)),
  error: quietly(() => notificationAsync(NotificationFeedbackType.Error)),
};
