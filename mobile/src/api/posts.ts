import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import type { Post } from "@tribal-news/contract";
import { alertsQuery, FEED_KEY, SEARCH_KEY } from "./feed";
import { http } from "./http";
import { favouritesQuery } from "./likes";
import { refreshQueries } from "./serverCache";

export const POST_KEY = ["post"] as const;

export function postQuery(id: string): UseQueryOptions<Post, Error, Post, string[]> {
  return queryOptions({
    queryKey: [...POST_KEY, id],
    queryFn: () => http.get<Post>(`/posts/${id}`),
  });
}

/** Call after a post or alert changes: every view of posts catches up. */
export function refreshPosts(): Promise<void> {
  return refreshQueries(
    alertsQuery.queryKey,
    FEED_KEY,
    SEARCH_KEY,
    POST_KEY,
    favouritesQuery.queryKey,
  );
}
