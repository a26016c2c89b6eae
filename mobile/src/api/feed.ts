import { type InfiniteData, queryOptions } from "@tanstack/react-query";
import type { FeedPage, FeedQuery, Page, Post } from "@tribal-news/contract";
import { http } from "./http";
import { keptListQuery } from "./keptList";
import type { PagedOptions } from "./paged";
import { FLEETING } from "./serverCache";

export type FeedFilter = Omit<FeedQuery, "cursor">;
export type FeedData = InfiniteData<FeedPage>;

export const FEED_KEY = ["feed"] as const;
export const SEARCH_KEY = [FLEETING, "search"] as const;

const idsAboveList = ({ alerts, pinned, featured }: FeedPage): string[] =>
  alerts.concat(pinned ?? [], featured).map(({ id }) => id);

/** A post that leaves the strip, the pin or the carousel may take its place on any page. */
function reachOfChange(held: FeedPage[], first: FeedPage): number {
  const shown = idsAboveList(first).concat(first.items.map(({ id }) => id));
  return held.flatMap(idsAboveList).every((id) => shown.includes(id)) ? 0 : held.length;
}

export function feedQuery(filter: FeedFilter): PagedOptions<FeedPage> {
  const queryKey = [...(filter.q ? SEARCH_KEY : FEED_KEY), filter];
  return keptListQuery(queryKey, "/feed", filter, reachOfChange);
}

/**
 * The alerts of the strip, kept apart from the feed so that they are never evicted. Its
 * `dataUpdatedAt` is when the app last checked with the server.
 */
export const alertsQuery = queryOptions({
  queryKey: ["alerts"],
  queryFn: async () => (await http.get<Page<Post>>("/alerts")).items,
});
