import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

/** The strongest buzz that the phone offers. Some devices have none. */
export function buzz(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(() => {});
}
