import { queryOptions } from "@tanstack/react-query";
import {
  type Community,
  DAY,
  type Nation,
  type ServerStatus,
  type Zone,
} from "@tribal-news/contract";
import { http } from "./http";
import { fetchAllPages } from "./paged";
import { ADMIN, FLEETING, serverCache } from "./serverCache";

export const communityQuery = queryOptions({
  queryKey: ["community"],
  queryFn: () => http.get<Community>("/community"),
});

// Only the zone's name comes from the phone; its rules there may be years out of date.
export const phoneZoneName = Intl.DateTimeFormat().resolvedOptions().timeZone;

export const phoneZoneQuery = queryOptions({
  queryKey: ["community", "phoneZone", phoneZoneName],
  queryFn: () => http.get<Zone>("/time-zones/rules", { name: phoneZoneName }),
  staleTime: DAY,
});

export const timeZonesQuery = queryOptions({
  queryKey: [FLEETING, "timeZones"],
  queryFn: () => fetchAllPages<string>("/time-zones"),
});

export const serverStatusQuery = queryOptions({
  queryKey: [ADMIN, "status"],
  queryFn: () => http.get<ServerStatus>("/admin/status"),
});

export async function saveNation(nation: Nation): Promise<void> {
  const community = await http.put<Community>("/admin/community", nation);
  serverCache.setQueryData(communityQuery.queryKey, community);
}
