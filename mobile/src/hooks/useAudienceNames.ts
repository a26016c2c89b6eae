import { useQuery } from "@tanstack/react-query";
import { groupsQuery } from "../api/groups";

export function useAudienceNames(groupIds: string[]): string[] {
  const { data: groups = [] } = useQuery(groupsQuery);
  return groups.filter(({ id }) => groupIds.includes(id)).map(({ name }) => name);
}
