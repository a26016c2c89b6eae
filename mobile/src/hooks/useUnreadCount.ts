import { useInfiniteQuery } from "@tanstack/react-query";
import { inboxQuery } from "../api/notifications";

export const useUnreadCount = (): number =>
  useInfiniteQuery(inboxQuery).data?.pages[0]?.unread ?? 0;
