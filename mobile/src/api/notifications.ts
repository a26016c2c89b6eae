import type { InfiniteData } from "@tanstack/react-query";
import { type InboxItem, type InboxPage, UNREAD_WINDOW } from "@tribal-news/contract";
import { currentUser } from "../store/session";
import { http } from "./http";
import { keptListQuery } from "./keptList";
import { itemsOf } from "./paged";
import { refreshQueries, serverCache } from "./serverCache";

export const INBOX_KEY = ["inbox"] as const;

/** Older items change too: they are read on another device, and their alerts move on. */
function reachOfChange(held: InboxPage[], first: InboxPage): number {
  const isOlder = ({ sentAt }: InboxItem): boolean => sentAt < (first.items.at(-1)?.sentAt ?? "");
  const shown = first.items.concat(held.flatMap(({ items }) => items.filter(isOlder)));
  if (shown.slice(0, UNREAD_WINDOW).filter(isUnread).length > first.unread) return held.length;
  const isStanding = (item: InboxItem): boolean => isOlder(item) && !!item.alert?.inEffect;
  const deepest = held.findLastIndex(({ items }) => items.some(isStanding));
  // New items may have pushed it on to the next page.
  return deepest < 0 ? 0 : deepest + 2;
}

export const inboxQuery = keptListQuery(INBOX_KEY, "/notifications", {}, reachOfChange);

export const fetchInboxPage = (cursor: string | null): Promise<InboxPage> =>
  http.get("/notifications", { cursor });

/** A guest has no read marks, so nothing is unread for them. */
export const isUnread = (item: InboxItem): boolean => item.readAt === null && !!currentUser();

function showAsRead(id: string): void {
  serverCache.setQueryData<InfiniteData<InboxPage>>(INBOX_KEY, (data) => {
    if (!data?.pages.some((page) => page.items.some((item) => item.id === id && isUnread(item))))
      return undefined;
    const readAt = new Date().toISOString();
    const pages = data.pages.map((page) => ({
      ...page,
      unread: Math.max(0, page.unread - 1),
      items: page.items.map((item) => (item.id === id ? { ...item, readAt } : item)),
    }));
    return { ...data, pages };
  });
}

/** Shows at once. If the server never hears of it, the item is unread again at the next check. */
export async function markRead(id: string): Promise<void> {
  if (!currentUser()) return;
  showAsRead(id);
  await http.post(`/notifications/${id}/read`).then(
    () => refreshQueries(INBOX_KEY),
    () => {},
  );
}

export async function markReadThrough(throughId: string): Promise<void> {
  await http.post("/notifications/read-all", { throughId });
  await refreshQueries(INBOX_KEY);
}

/** Fetches the Inbox again, unless it already holds this item. */
export async function expectInInbox(id: string): Promise<void> {
  const items = itemsOf(serverCache.getQueryData<InfiniteData<InboxPage>>(INBOX_KEY));
  if (!items.some((item) => item.id === id)) await refreshQueries(INBOX_KEY);
}

export const savePushToken = (token: string): Promise<unknown> =>
  http.put(`/me/push-tokens/${encodeURIComponent(token)}`);
