import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import {
  type AlertUpdateInput,
  type Delivery,
  type Page,
  type Post,
  type PostInput,
  SECOND,
} from "@tribal-news/contract";
import { http } from "./http";
import { pagedQuery } from "./paged";
import { refreshPosts } from "./posts";
import { ADMIN, refreshQueries, serverCache } from "./serverCache";

const ALERTS_KEY = [ADMIN, "alerts"];

export const sentAlertsQuery = pagedQuery<Page<Post>>([...ALERTS_KEY, "list"], "/admin/alerts");

export function sentAlertQuery(id: string): UseQueryOptions<Post, Error, Post, string[]> {
  return queryOptions({
    queryKey: [...ALERTS_KEY, id],
    queryFn: () => http.get<Post>(`/admin/posts/${id}`),
    // A colleague may be updating it too.
    refetchInterval: 15 * SECOND,
  });
}

export function deliveryQuery(id: string): UseQueryOptions<Delivery, Error, Delivery, string[]> {
  return queryOptions({
    queryKey: [...ALERTS_KEY, id, "delivery"],
    queryFn: () => http.get<Delivery>(`/admin/posts/${id}/delivery`),
    refetchInterval: ({ state }) =>
      state.data?.mailDelivers && state.data.waiting ? 3 * SECOND : false,
  });
}

function showEverywhere(post: Post): Post {
  serverCache.setQueryData(sentAlertQuery(post.id).queryKey, post);
  void refreshQueries(ALERTS_KEY);
  void refreshPosts();
  return post;
}

export const sendAlert = (input: PostInput, key: string): Promise<Post> =>
  http.post<Post>("/admin/posts", input, key).then(showEverywhere);

export const updateAlert = (id: string, input: AlertUpdateInput, key: string): Promise<Post> =>
  http.post<Post>(`/admin/posts/${id}/alert-updates`, input, key).then(showEverywhere);
