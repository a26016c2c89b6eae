import { useQuery } from "@tanstack/react-query";
import type { Post } from "@tribal-news/contract";
import { useEffect, useState } from "react";
import { alertsQuery } from "../api/feed";
import { serverCache } from "../api/serverCache";
import { navigator } from "../navigations/routes";

/** Whoever is sending or updating an alert must not be interrupted by it. */
const SENDING_SCREENS: unknown[] = ["AlertEditor", "AlertControl"];

const isEmergency = ({ alert }: Post): boolean => alert?.severity === "emergency" && !alert.ending;

/** Tells of emergencies that the server's previous answer did not hold. Returns how to stop. */
function watchEmergencies(onArrival: (ids: string[]) => void): () => void {
  let known: string[] | undefined;
  return serverCache.getQueryCache().subscribe((event) => {
    // A manual change is the phone's own copy, not an answer.
    if (event.type !== "updated" || event.action.type !== "success" || event.action.manual) return;
    if (event.query.queryKey[0] !== alertsQuery.queryKey[0]) return;
    const posts = serverCache.getQueryData(alertsQuery.queryKey) ?? [];
    const ids = posts.filter(isEmergency).map(({ id }) => id);
    const arrived = ids.filter((id) => known && !known.includes(id));
    known = ids;
    const isSending =
      navigator.isReady() && SENDING_SCREENS.includes(navigator.getCurrentRoute()?.name);
    if (arrived.length > 0 && !isSending) onArrival(arrived);
  });
}

/** The next emergency that arrived while the app was open, until it is dismissed, lowered or ended. */
export function useNewEmergency(): { post: Post | undefined; dismiss: () => void } {
  const [unread, setUnread] = useState<string[]>([]);
  useEffect(() => watchEmergencies((ids) => setUnread((earlier) => [...earlier, ...ids])), []);
  const post = useQuery(alertsQuery).data?.find(
    (each) => isEmergency(each) && unread.includes(each.id),
  );
  return { post, dismiss: () => setUnread((ids) => ids.filter((id) => id !== post?.id)) };
}
