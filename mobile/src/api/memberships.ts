import type { AccessChange, Group, Page, Role, User } from "@tribal-news/contract";
import { adoptProfile } from "../store/account";
import { groupsQuery } from "./groups";
import { http } from "./http";
import { type PagedOptions, pagedQuery } from "./paged";
import { ADMIN, refreshQueries } from "./serverCache";

const DIRECTORY_KEY = [ADMIN, "directory"];

export function directoryQuery(q: string, role?: Role): PagedOptions<Page<User>> {
  return pagedQuery<Page<User>>([...DIRECTORY_KEY, q, role], "/admin/users", { q, role });
}

const refreshDirectory = (): Promise<void> => refreshQueries(DIRECTORY_KEY, groupsQuery.queryKey);

export async function saveAccess(id: string, change: AccessChange): Promise<void> {
  await adoptProfile(await http.patch<User>(`/admin/users/${id}`, change));
  void refreshDirectory();
}

export async function addMembers(groupId: string, userIds: string[]): Promise<Group> {
  const group = await http.post<Group>(`/admin/groups/${groupId}/members`, { userIds });
  void refreshDirectory();
  return group;
}
