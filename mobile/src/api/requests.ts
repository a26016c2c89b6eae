import type { UseQueryOptions } from "@tanstack/react-query";
import type { DocumentRequest, Page, RequestAnswer, RequestInput } from "@tribal-news/contract";
import { currentUser } from "../store/session";
import { hasStatus } from "./failure";
import { http } from "./http";
import { type PagedOptions, pagedQuery } from "./paged";
import { ADMIN, refreshQueries, serverCache } from "./serverCache";

const REQUESTS_KEY = ["requests"] as const;
const SENT_KEY = [ADMIN, ...REQUESTS_KEY];

type RequestPages = PagedOptions<Page<DocumentRequest>>;

export const receivedRequestsQuery = (status?: "pending"): RequestPages => ({
  ...pagedQuery<Page<DocumentRequest>>([...REQUESTS_KEY, "received", status], "/requests", {
    status,
  }),
  staleTime: 0,
});

export const sentRequestsQuery = (internal?: boolean): RequestPages =>
  pagedQuery([...SENT_KEY, internal], "/admin/requests", { internal });

export const requestQuery = (id: string): UseQueryOptions<DocumentRequest> => ({
  // Administrators read other people's answers, which are not kept on the phone.
  queryKey: [...(currentUser()?.role === "admin" ? SENT_KEY : REQUESTS_KEY), id],
  queryFn: () => http.get(`/requests/${id}`),
  staleTime: 0,
});

export const refreshRequests = (): Promise<void> => refreshQueries(REQUESTS_KEY, SENT_KEY);

export async function sendRequest(input: RequestInput, idempotencyKey: string): Promise<void> {
  await http.post("/admin/requests", input, idempotencyKey);
  void refreshRequests();
}

export async function answerRequest(
  id: string,
  answer: RequestAnswer,
  idempotencyKey: string,
): Promise<void> {
  try {
    const answered = await http.post(`/requests/${id}/answer`, answer, idempotencyKey);
    serverCache.setQueryData(requestQuery(id).queryKey, answered);
    void refreshRequests();
  } catch (error) {
    // Another answer got there first, so show that one.
    if (hasStatus(error, 409)) void refreshRequests();
    throw error;
  }
}
