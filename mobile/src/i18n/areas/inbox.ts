import type { Severity } from "@tribal-news/contract";

export const inbox = {
  title: "Inbox",
  unread: "Unread",
  unreadCount: (count: number) => `${count} unread`,
  markAllRead: "Mark all as read",
  none: "Nothing in your Inbox yet",
  noneHint: "Alerts and notices from the band office will arrive here.",
  guestNote: "As a guest you get public alerts only. Sign in for your other notices.",
  severities: {
    emergency: "Emergency",
    warning: "Warning",
    advisory: "Advisory",
  } satisfies Record<Severity, string>,
  ended: "Ended",
  overtaken: "Since updated",
  channels: { alerts: "Emergency alerts", notices: "News and notices" },
  privateTitle: "New from the band office",
  privateBody: "Open the app to read it.",
  summaryTitle: (count: number) =>
    count === 1 ? "1 new item in your Inbox" : `${count} new items in your Inbox`,
  summaryBody: "Open the app to catch up.",
  blocked:
    "This phone blocks this app's alerts, so it will not tell you of an emergency. They still reach your Inbox.",
  openSettings: "Open phone settings",
  browserOnly: "In a browser, alerts show only while this page is open.",
};
