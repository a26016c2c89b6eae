import { queryOptions } from "@tanstack/react-query";
import type { Group, GroupInput } from "@tribal-news/contract";
import { http } from "./http";
import { fetchAllPages } from "./paged";
import { refreshQueries } from "./serverCache";

// Kept on the phone, unlike the rest of the console, so that an editor can be filled in offline.
export const groupsQuery = queryOptions({
  queryKey: ["groups"],
  queryFn: () => fetchAllPages<Group>("/admin/groups"),
  staleTime: 0,
});

/** With no `id`, it makes a new group. */
export async function saveGroup(
  id: string | undefined,
  input: GroupInput,
  key: string,
): Promise<void> {
  await (id ? http.patch(`/admin/groups/${id}`, input) : http.post("/admin/groups", input, key));
  void refreshQueries(groupsQuery.queryKey);
}

export async function deleteGroup(id: string): Promise<void> {
  await http.delete(`/admin/groups/${id}`);
  void refreshQueries(groupsQuery.queryKey);
}
