import { InfiniteQueryObserver } from "@tanstack/react-query";
import { type InboxItem, type InboxPage, UNREAD_WINDOW } from "@tribal-news/contract";
import { fetchInboxPage, inboxQuery } from "../api/notifications";
import { refreshProfile } from "../api/profile";
import { serverCache } from "../api/serverCache";
import { notifier } from "../device/notifier";
import { readVault } from "../device/vault";
import { shelf } from "../store/savedWork";
import { currentOwner, currentUser, useSession } from "../store/session";
import { chooseNotifications, keyOf } from "./choose";
import type { PushGateway, PushListener } from "./PushGateway";

const MARK = "raisedThrough";

const receivers = new Set<PushListener>();
/** One check at a time, or two could raise the same item. */
let turn: Promise<unknown> = Promise.resolve();
let isAppRunning = false;

/** Reads past the first page, since an alert in effect may lie under a pile of newer notices. */
async function itemsAfter(mark: string, first: InboxPage): Promise<InboxItem[]> {
  const items = [...first.items];
  let cursor = first.nextCursor;
  while (cursor && items.length < UNREAD_WINDOW && items.every(({ sentAt }) => sentAt > mark)) {
    const page = await fetchInboxPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items.filter(({ sentAt }) => sentAt > mark);
}

async function raiseNew(owner: string, first: InboxPage): Promise<void> {
  const marks = shelf<string>(owner, "push");
  const mark = await marks.read(MARK);
  const items = await itemsAfter(mark ?? "", first);
  if (currentOwner() !== owner) return;
  // The tray must not go on saying "leave now" for an alert that has ended.
  for (const item of items) if (item.alert?.inEffect === false) await notifier.dismiss(keyOf(item));
  for (const notification of chooseNotifications(items, currentUser(), mark === null)) {
    if (currentOwner() !== owner) return;
    await notifier.show(notification);
    receivers.forEach((receive) => receive(notification.message));
  }
  const newest = items[0]?.sentAt ?? mark ?? "";
  if (newest !== mark && currentOwner() === owner) await marks.write(MARK, newest);
}

function inTurn(work: () => Promise<void>): Promise<void> {
  const done = turn.then(work);
  turn = done.catch(() => {});
  return done;
}

function check(page: InboxPage): Promise<void> {
  const owner = currentOwner();
  return inTurn(() => raiseNew(owner, page));
}

notifier.defineBackgroundCheck(async () => {
  if (!isAppRunning) useSession.setState({ session: await readVault() });
  // Topics may have been switched elsewhere. An alert is raised even if this fails.
  await refreshProfile().catch(() => {});
  await check(await fetchInboxPage(null));
});

/** Makes notifications on the phone itself, from the Inbox. No vendor is involved. */
export const localGateway: PushGateway = {
  async register() {
    await Promise.allSettled([inTurn(notifier.prepare), notifier.scheduleBackgroundCheck()]);
    return null;
  },
  onReceive(listener) {
    receivers.add(listener);
    return () => receivers.delete(listener);
  },
  onOpen: notifier.onTap,
};

/** Keeps the Inbox fetched on every screen, and raises what each fetch brings. Returns how to stop. */
export function feedLocalGateway(): () => void {
  const observer = new InfiniteQueryObserver(serverCache, { ...inboxQuery, staleTime: 0 });
  const stops = [
    serverCache.getQueryCache().subscribe((event) => {
      if (event.query !== observer.getCurrentQuery() || event.type !== "updated") return;
      // A copy from the phone may tell of an alert that has since ended.
      if (event.action.type !== "success" || event.action.manual) return;
      const page = observer.getCurrentQuery().state.data?.pages[0];
      // What fails here is tried again by the next check, since the mark has not moved.
      if (page) check(page).catch(() => {});
    }),
    observer.subscribe(() => {}),
  ];
  isAppRunning = true;
  return () => {
    isAppRunning = false;
    stops.forEach((stop) => stop());
  };
}
