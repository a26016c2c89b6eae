import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import {
  type AlertUpdateInput,
  type Delivery,
  type Page,
  type Post,
  type PostInput,
  SECOND,
} from "@tribal-news/contract";
import { markSeen } from "../store/seenEmergencies";
import { followAlerts } from "./alertStrip";
import { http } from "./http";
import { pagedQuery } from "./paged";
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

/** Whether the server has stored the write with this idempotency key. */
export const receiptQuery = (key: string): UseQueryOptions<{ wasStored: boolean }> => ({
  queryKey: [ADMIN, "receipt", key],
  queryFn: () => http.get(`/admin/receipts/${key}`),
  refetchInterval: 5 * SECOND,
});

export const refreshSentAlerts = (): Promise<void> => refreshQueries(ALERTS_KEY);

function showEverywhere(post: Post): Post {
  markSeen([post]);
  serverCache.setQueryData(sentAlertQuery(post.id).queryKey, post);
  void refreshSentAlerts();
  void followAlerts([post.id]);
  return post;
}

export const sendAlert = (input: PostInput, key: string): Promise<Post> =>
  http.post<Post>("/admin/posts", input, key).then(showEverywhere);

export const updateAlert = (id: string, input: AlertUpdateInput, key: string): Promise<Post> =>
  http.post<Post>(`/admin/posts/${id}/alert-updates`, input, key).then(showEverywhere);
