import { queryOptions } from "@tanstack/react-query";
import type { Group } from "@tribal-news/contract";
import { fetchAllPages } from "./paged";

// Kept on the phone, unlike the rest of the console, so that an editor can be filled in offline.
export const groupsQuery = queryOptions({
  queryKey: ["groups"],
  queryFn: () => fetchAllPages<Group>("/admin/groups"),
  staleTime: 0,
});
