import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** The tick that confirms a save. Not every device has one to give. */
export const tick = () => void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
