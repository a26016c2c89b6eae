import { InfiniteQueryObserver } from "@tanstack/react-query";
import { type InboxItem, type InboxPage, takingTurns, UNREAD_WINDOW } from "@tribal-news/contract";
import { hasStatus } from "../api/failure";
import { fetchInboxPage, inboxQuery } from "../api/notifications";
import { refreshProfile } from "../api/profile";
import { onAnswer, serverCache } from "../api/serverCache";
import { notifier } from "../device/notifier";
import { readVault } from "../device/vault";
import { shelf } from "../store/savedWork";
import { currentOwner, currentUser, useSession } from "../store/session";
import { stopAll } from "../utils/stopAll";
import { chooseNotifications, keyOf } from "./choose";
import type { PushGateway, PushListener } from "./PushGateway";

const MARK = "raisedThrough";
const IN_EFFECT = "alertsInEffect";

const receivers = new Set<PushListener>();
/** One check at a time, or two could raise the same item. */
const inTurn = takingTurns();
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

/** The tray must not go on giving advice that has been overtaken or has expired. */
async function clearOutdated(owner: string, news: InboxItem[], recent: InboxItem[]): Promise<void> {
  const store = shelf<string[]>(owner, "push");
  const wereInEffect = (await store.read(IN_EFFECT)) ?? [];
  const alerts = [...news, ...recent].filter((item) => item.alert);
  // An expiry brings no new item, and an all-clear's own notification must stay.
  const ended = alerts.filter(
    (item) => !item.alert?.inEffect && wereInEffect.includes(keyOf(item)),
  );
  const outdated = new Set([...news.filter((item) => item.alert), ...ended].map(keyOf));
  if (outdated.size === 0) return;
  for (const key of outdated) await notifier.dismiss(key);
  const inEffect = news.filter((item) => item.alert?.inEffect).map(keyOf);
  const unchanged = wereInEffect.filter((key) => !outdated.has(key));
  if (currentOwner() === owner) await store.write(IN_EFFECT, [...unchanged, ...new Set(inEffect)]);
}

async function raiseNew(owner: string, first: InboxPage): Promise<void> {
  const marks = shelf<string>(owner, "push");
  const mark = await marks.read(MARK);
  const items = await itemsAfter(mark ?? "", first);
  if (currentOwner() !== owner) return;
  await clearOutdated(owner, items, first.items);
  for (const notification of chooseNotifications(items, currentUser(), mark === null)) {
    if (currentOwner() !== owner) return;
    await notifier.show(notification);
    receivers.forEach((receive) => receive(notification.message));
  }
  const newest = items[0]?.sentAt ?? mark ?? "";
  if (newest !== mark && currentOwner() === owner) await marks.write(MARK, newest);
}

function check(page: InboxPage): Promise<void> {
  const owner = currentOwner();
  return inTurn(() => raiseNew(owner, page));
}

notifier.defineBackgroundCheck(async () => {
  if (!isAppRunning) useSession.setState({ session: await readVault() });
  // Topics may have been switched elsewhere. An alert is raised even if this fails.
  await refreshProfile().catch((error: unknown) => {
    // With its sign-in ended, a closed app must still hear of public alerts, as a guest does.
    if (hasStatus(error, 401) && !isAppRunning) useSession.setState({ session: null });
  });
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
    // Only answers, since a copy from the phone may tell of an alert that has since ended.
    onAnswer(inboxQuery.queryKey, () => {
      const page = observer.getCurrentQuery().state.data?.pages[0];
      // What fails here is tried again by the next check, since the mark has not moved.
      if (page) check(page).catch(() => {});
    }),
    observer.subscribe(() => {}),
  ];
  isAppRunning = true;
  return () => {
    isAppRunning = false;
    stopAll(stops);
  };
}
