import { queryOptions } from "@tanstack/react-query";
import type { Page, Post } from "@tribal-news/contract";
import { http } from "./http";
import { keptListQuery } from "./keptList";
import { refreshQueries, serverCache } from "./serverCache";

export const likedIdsQuery = queryOptions({
  queryKey: ["likedIds"],
  queryFn: async () => (await http.get<{ ids: string[] }>("/likes/ids")).ids,
});

export const favouritesQuery = keptListQuery<Page<Post>>(["favourites"], "/likes");

interface Like {
  postId: string;
  liked: boolean;
}

/** The liked ids, newest first, once this like is made or taken back. */
export function withLike(ids: string[], { postId, liked }: Like): string[] {
  const others = ids.filter((id) => id !== postId);
  return liked ? [postId, ...others] : others;
}

export async function deliverLike(like: Like): Promise<void> {
  await http[like.liked ? "put" : "delete"](`/posts/${like.postId}/like`);
  const { queryKey } = likedIdsQuery;
  const isComplete =
    serverCache.getQueryState(queryKey)?.fetchStatus === "idle" &&
    serverCache.getQueryData(queryKey);
  // A list that is on its way may be older than this like.
  await serverCache.cancelQueries({ queryKey });
  serverCache.setQueryData(queryKey, (ids = []) => withLike(ids, like));
  void refreshQueries(favouritesQuery.queryKey, ...(isComplete ? [] : [queryKey]));
}
