import { useQuery } from "@tanstack/react-query";
import type { Community } from "@tribal-news/contract";
import { communityQuery } from "../api/community";

/** Undefined only before the very first answer from the server. */
export const useCommunity = (): Community | undefined => useQuery(communityQuery).data;
