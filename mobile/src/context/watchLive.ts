import { focusManager } from "@tanstack/react-query";
import { type LiveEvent, type LiveEventType, MINUTE, SECOND } from "@tribal-news/contract";
import debounce from "lodash.debounce";
import { refreshSentAlerts } from "../api/alerts";
import { confirmAlerts, followAlerts, keepStripAndFeedInStep } from "../api/alertStrip";
import { communityQuery } from "../api/community";
import { FORMS_KEY } from "../api/forms";
import { openLiveStream } from "../api/live";
import { MANAGED_FORMS_KEY } from "../api/managedForms";
import { INBOX_KEY } from "../api/notifications";
import { refreshPosts } from "../api/posts";
import { refreshProfile } from "../api/profile";
import { refreshRequests } from "../api/requests";
import { refreshQueries, serverCache } from "../api/serverCache";
import { refreshTickets } from "../api/tickets";
import { onOwnerChange } from "../store/account";
import { onReconnect } from "../store/connection";
import { notePostChanges } from "../store/postsOnPhone";
import { stopAll } from "../utils/stopAll";

const POLL_INTERVAL = MINUTE;
/** One write sends several events, which should cost one round of fetches. */
const GATHER = 0.05 * SECOND;

type Refresh = (ids: string[]) => Promise<unknown>;

const refreshInbox: Refresh = () => refreshQueries(INBOX_KEY);
const refreshAll: Refresh = () => serverCache.invalidateQueries();

// An Inbox item follows the post that it is about.
const REFRESHES: Record<LiveEventType, Refresh[]> = {
  post: [notePostChanges, refreshPosts, refreshInbox],
  alert: [followAlerts, refreshInbox, refreshSentAlerts],
  notification: [refreshInbox],
  form: [() => refreshQueries(FORMS_KEY, MANAGED_FORMS_KEY)],
  request: [refreshRequests],
  ticket: [refreshTickets],
  community: [() => refreshQueries(communityQuery.queryKey)],
  account: [refreshProfile, refreshAll],
  resync: [refreshProfile, refreshAll],
  heartbeat: [],
};

/** Keeps what is on screen in step with the server. Returns how to stop. */
export function watchLive(): () => void {
  const due = new Map<Refresh, string[]>();
  const flush = debounce(catchUp, GATHER, { maxWait: GATHER });
  let isStopped = false;

  async function catchUp(): Promise<void> {
    const refreshes = [...due];
    due.clear();
    const runAll = (): Promise<unknown> =>
      Promise.allSettled(refreshes.map(([run, ids]) => run(ids)));
    // React Query lets a first load finish instead of restarting it, and its reply may be too old.
    const firstLoads = serverCache.isFetching({ predicate: ({ state }) => !state.dataUpdatedAt });
    await runAll();
    if (firstLoads > 0 && !isStopped) await runAll();
  }

  function plan(refresh: Refresh, id: string | null): void {
    if (isStopped) return;
    due.set(refresh, (due.get(refresh) ?? []).concat(id ?? []));
    void flush();
  }

  // The same for every event, so that those of one write still share their fetches.
  const placeInCrowd = Math.random();

  function hear({ type, id, spread }: LiveEvent): void {
    if (type === "heartbeat" && due.size === 0) confirmAlerts();
    // A newer server may send types that this app does not know.
    for (const refresh of REFRESHES[type] ?? []) {
      if (!spread || refresh === followAlerts) plan(refresh, id);
      else setTimeout(() => plan(refresh, id), spread * placeInCrowd);
    }
  }

  let stream = openLiveStream(hear);
  function reopen(): void {
    stream.close();
    stream = openLiveStream(hear);
  }

  // For proxies that block the stream, and for fetches that failed while it stayed open.
  const poll = setInterval(() => {
    if (!focusManager.isFocused()) return;
    if (!stream.isFlowing()) hear({ type: "resync", id: null });
    else void serverCache.refetchQueries({ type: "active", predicate: (q) => !!q.state.error });
  }, POLL_INTERVAL);
  const stops = [
    keepStripAndFeedInStep(),
    onOwnerChange(reopen),
    onReconnect(() => stream.isFlowing() || reopen()),
    // A phone drops a sleeping app's connections without telling it.
    focusManager.subscribe((isFocused) => isFocused && reopen()),
  ];

  return () => {
    isStopped = true;
    stopAll(stops);
    clearInterval(poll);
    flush.cancel();
    stream.close();
  };
}
