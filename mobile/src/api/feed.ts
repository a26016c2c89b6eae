import { type InfiniteData, queryOptions } from "@tanstack/react-query";
import type { FeedPage, FeedQuery, Page, Post } from "@tribal-news/contract";
import { http } from "./http";
import { type PagedOptions, pagedQuery } from "./paged";
import { FLEETING } from "./serverCache";

export type FeedFilter = Omit<FeedQuery, "cursor">;
export type FeedData = InfiniteData<FeedPage>;

export const FEED_KEY = ["feed"] as const;

export function feedQuery(filter: FeedFilter): PagedOptions<FeedPage> {
  return pagedQuery<FeedPage>([filter.q ? FLEETING : FEED_KEY[0], filter], "/feed", filter);
}

/**
 * The alerts of the strip, kept apart from the feed so that they are never evicted. Its
 * `dataUpdatedAt` is when the app last checked with the server.
 */
export const alertsQuery = queryOptions({
  queryKey: ["alerts"],
  queryFn: async () => (await http.get<Page<Post>>("/alerts")).items,
});
