import type { UseQueryOptions } from "@tanstack/react-query";
import type { Reach } from "@tribal-news/contract";
import { http } from "./http";
import { ADMIN } from "./serverCache";

/** How many accounts an audience holds and leaves out, and the pin that is up now. */
export const reachQuery = (audienceGroupIds: string[]): UseQueryOptions<Reach> => ({
  queryKey: [ADMIN, "reach", audienceGroupIds],
  queryFn: () => http.post("/admin/posts/reach", { audienceGroupIds }),
});
