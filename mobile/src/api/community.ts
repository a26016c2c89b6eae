import { queryOptions } from "@tanstack/react-query";
import { type Community, DAY, type Zone } from "@tribal-news/contract";
import { http } from "./http";

export const communityQuery = queryOptions({
  queryKey: ["community"],
  queryFn: () => http.get<Community>("/community"),
});

// Only the zone's name comes from the phone; its rules there may be years out of date.
const phoneZoneName = Intl.DateTimeFormat().resolvedOptions().timeZone;

export const phoneZoneQuery = queryOptions({
  queryKey: ["community", "phoneZone", phoneZoneName],
  queryFn: () => http.get<Zone>("/time-zones/rules", { name: phoneZoneName }),
  staleTime: DAY,
});
