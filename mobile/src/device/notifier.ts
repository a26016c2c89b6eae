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
    vibrationPattern: [0, 600, 200, 600, 200, 600],
  });
  await Notifications.setNotificationChannelAsync(NOTICES, {
    name: strings.inbox.channels.notices,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const notifier: Notifier = {
  async prepare() {
    // Android shows its permission prompt only once a channel exists.
    if (hasChannels) await makeChannels();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },

  async alertReach() {
    const { granted } = await Notifications.getPermissionsAsync();
    const channel = hasChannels ? await Notifications.getNotificationChannelAsync(ALERTS) : null;
    const isChannelOff = channel?.importance === Notifications.AndroidImportance.NONE;
    return granted && !isChannelOff ? "allowed" : "blocked";
  },

  async show({ key, title, body, isAlert, message }) {
    // iOS fails the call when permission is denied.
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await Notifications.scheduleNotificationAsync({
      identifier: key,
      content: {
        title,
        body,
        data: { ...message },
        sound: true,
        interruptionLevel: isAlert ? "timeSensitive" : "active",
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
