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

export async function deliverLike({
  postId,
  liked,
}: {
  postId: string;
  liked: boolean;
}): Promise<void> {
  await http[liked ? "put" : "delete"](`/posts/${postId}/like`);
  const { queryKey } = likedIdsQuery;
  const isComplete =
    serverCache.getQueryState(queryKey)?.fetchStatus === "idle" &&
    serverCache.getQueryData(queryKey);
  // A list that is on its way may be older than this like.
  await serverCache.cancelQueries({ queryKey });
  serverCache.setQueryData(queryKey, (ids = []) => {
    const others = ids.filter((id) => id !== postId);
    return liked ? [postId, ...others] : others;
  });
  void refreshQueries(favouritesQuery.queryKey, ...(isComplete ? [] : [queryKey]));
}
