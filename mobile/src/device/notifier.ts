import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import { strings } from "../i18n/en";
import type { PushMessage } from "../push/PushGateway";
import type { Notifier } from "./notifier.types";

const ALERTS = "alerts";
const NOTICES = "notices";
const TASK = "check-inbox";
/** The shortest that either system allows. */
const CHECK_MINUTES = 15;
const hasChannels = Platform.OS === "android";
const ALERT_VIBRATION = [0, 600, 200, 600, 200, 600];

// Android 7 has no channels, so each notification there brings its own priority and vibration.
const URGENCY = {
  alert: {
    interruptionLevel: "timeSensitive",
    priority: Notifications.AndroidNotificationPriority.MAX,
    vibrate: ALERT_VIBRATION,
  },
  notice: {
    interruptionLevel: "active",
    priority: Notifications.AndroidNotificationPriority.DEFAULT,
  },
} satisfies Record<string, Notifications.NotificationContentInput>;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function makeChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ALERTS, {
    name: strings.inbox.channels.alerts,
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    enableVibrate: true,
    vibrationPattern: ALERT_VIBRATION,
  });
  await Notifications.setNotificationChannelAsync(NOTICES, {
    name: strings.inbox.channels.notices,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** By `status`: Android's `granted` stays true when notifications are off for the whole app. */
const isPermitted = async (): Promise<boolean> =>
  (await Notifications.getPermissionsAsync()).status === "granted";

export const notifier: Notifier = {
  async prepare() {
    // Android shows its permission prompt only once a channel exists.
    if (hasChannels) await makeChannels();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },

  async alertReach() {
    const channel = hasChannels ? await Notifications.getNotificationChannelAsync(ALERTS) : null;
    const isChannelOff = channel?.importance === Notifications.AndroidImportance.NONE;
    return (await isPermitted()) && !isChannelOff ? "allowed" : "blocked";
  },

  async show({ key, title, body, isAlert, message }) {
    // iOS fails the call when permission is denied.
    if (!(await isPermitted())) return;
    await Notifications.scheduleNotificationAsync({
      identifier: key,
      content: {
        title,
        body,
        data: { ...message },
        sound: true,
        ...URGENCY[isAlert ? "alert" : "notice"],
      },
      trigger: hasChannels ? { channelId: isAlert ? ALERTS : NOTICES } : null,
    });
  },

  dismiss: (key) => Notifications.dismissNotificationAsync(key),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onTap(listener) {
    function hear({ notification }: Notifications.NotificationResponse): void {
      // Left in place, it would open again at the next start.
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data as unknown as PushMessage);
    }
    const launchingTap = Notifications.getLastNotificationResponse();
    if (launchingTap) hear(launchingTap);
    const subscription = Notifications.addNotificationResponseReceivedListener(hear);
    return () => subscription.remove();
  },

  defineBackgroundCheck(check) {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    TaskManager.defineTask(TASK, () =>
      check().then(
        () => Success,
        () => Failed,
      ),
    );
  },

  scheduleBackgroundCheck: () =>
    BackgroundTask.registerTaskAsync(TASK, { minimumInterval: CHECK_MINUTES }),
};
