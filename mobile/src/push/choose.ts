import { alertStanding, type InboxItem, type User } from "@tribal-news/contract";
import type { PhoneNotification } from "../device/notifier.types";
import { strings } from "../i18n/en";

const words = strings.inbox;

/** More new items than this are a backlog. */
const MOST_RAISED_SINGLY = 5;

/** An alert's updates share a key, so that the tray holds only its latest words. */
export const keyOf = (item: InboxItem): string => (item.alert && item.targetId) || item.id;

function notificationOf(item: InboxItem): PhoneNotification {
  const { id, alert, targetType, targetId } = item;
  const isHidden = item.restricted && !alert;
  const title = alert?.inEffect
    ? `${alertStanding({ ...alert, ending: null })}: ${item.title}`
    : item.title;
  return {
    key: keyOf(item),
    title: isHidden ? words.privateTitle : title,
    body: isHidden ? words.privateBody : item.body,
    isAlert: alert !== null,
    message: { itemId: id, targetType, targetId },
  };
}

const summaryOf = (count: number): PhoneNotification => ({
  key: "summary",
  title: words.summaryTitle(count),
  body: words.summaryBody,
  isAlert: false,
  message: { itemId: null, targetType: null, targetId: null },
});

function isWanted(item: InboxItem, user: User | null): boolean {
  if (item.readAt !== null) return false;
  if (item.alert) return item.alert.latest;
  return item.topic === "emergency" || user?.topicPrefs[item.topic] !== false;
}

/** What to raise for `items`, which are new to this phone and newest first. The last lands on top. */
export function chooseNotifications(
  items: InboxItem[],
  user: User | null,
  isFirstSync: boolean,
): PhoneNotification[] {
  const wanted = items.filter((item) => isWanted(item, user)).reverse();
  if (!isFirstSync && wanted.length <= MOST_RAISED_SINGLY) return wanted.map(notificationOf);
  const alerts = wanted.filter((item) => item.alert?.inEffect).map(notificationOf);
  const others = wanted.length - alerts.length;
  return others > 0 ? [summaryOf(others), ...alerts] : alerts;
}
