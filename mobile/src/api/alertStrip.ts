import { MINUTE, type Post } from "@tribal-news/contract";
import { stopAll } from "../utils/stopAll";
import { alertsQuery, FEED_KEY, type FeedData } from "./feed";
import { favouritesQuery } from "./likes";
import { itemsOf } from "./paged";
import { refreshPosts } from "./posts";
import { findQuery, onAnswer, refreshQueries, serverCache } from "./serverCache";

const { queryKey } = alertsQuery;

let alertOnlyFetch: Promise<unknown> | undefined;

const strip = (): Post[] => serverCache.getQueryData(queryKey) ?? [];

const holds = (posts: Post[], id: string): boolean => posts.some((post) => post.id === id);

/** True while the strip holds the server's last word, with no fetch due, failed or under way. */
function isSettled(): boolean {
  const state = serverCache.getQueryState(queryKey);
  return state?.status === "success" && state.fetchStatus === "idle" && !state.isInvalidated;
}

/** Catches up with these alerts and no more, since every open app does so in the same second. */
export async function followAlerts(ids: string[]): Promise<void> {
  const isAlertOnly = isSettled();
  const fetching = refreshQueries(queryKey);
  if (isAlertOnly) alertOnlyFetch = findQuery(queryKey)?.promise;
  await fetching;
  if (!isSettled()) return;
  // One that is not in the strip is an ordinary post by now, or has been taken down.
  if (!ids.every((id) => holds(strip(), id))) return refreshPosts();
  const favourites = itemsOf<Post>(serverCache.getQueryData(favouritesQuery.queryKey));
  if (ids.some((id) => holds(favourites, id))) await refreshQueries(favouritesQuery.queryKey);
}

/** Calls `listener` after each check with the server, but for those that an alert alone set off. */
export function onFullCheck(listener: () => void): () => void {
  return onAnswer(queryKey, ({ promise }) => promise !== alertOnlyFetch && listener());
}

/** Call when the live stream shows that nothing has changed: "last checked" then moves on. */
export function confirmAlerts(): void {
  const checkedAt = serverCache.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
  if (isSettled() && Date.now() - checkedAt > MINUTE) serverCache.setQueryData(queryKey, strip());
}

/** Whichever of the strip and the feed hears of a change first tells the other. Returns how to stop. */
export function keepStripAndFeedInStep(): () => void {
  let shown = strip();
  const stops = [
    onAnswer(FEED_KEY, ({ state }) => {
      const alerts = (state.data as FeedData).pages[0]?.alerts;
      const agree = JSON.stringify(alerts) === JSON.stringify(strip());
      if (!agree && !serverCache.isFetching({ queryKey })) void refreshQueries(queryKey);
    }),
    onAnswer(queryKey, () => {
      const hasJoinedList = shown.some(({ id }) => !holds(strip(), id));
      shown = strip();
      if (hasJoinedList) void refreshQueries(FEED_KEY);
    }),
  ];
  return () => stopAll(stops);
}
