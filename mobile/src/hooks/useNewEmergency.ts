import { useQuery } from "@tanstack/react-query";
import type { Post } from "@tribal-news/contract";
import { useEffect, useSyncExternalStore } from "react";
import { alertsQuery } from "../api/feed";
import { navigator } from "../navigations/routes";
import { isUnseen, markSeen, useSeenEmergencies } from "../store/seenEmergencies";

const onNavigation = (listener: () => void): (() => void) =>
  navigator.addListener("state", listener);

const currentRoute = (): ReturnType<typeof navigator.getCurrentRoute> =>
  navigator.isReady() ? navigator.getCurrentRoute() : undefined;

/** An emergency waits while its reader is writing an alert, or managing this very one. */
function mustWait({ id }: Post): boolean {
  const route = currentRoute();
  return (
    route?.name === "AlertEditor" || (route?.name === "AlertControl" && route.params.id === id)
  );
}

/** The next emergency that is new to this phone, until it is dismissed, lowered or ended. */
export function useNewEmergency(): { post: Post | undefined; dismiss: () => void } {
  const { data: posts, isError } = useQuery(alertsQuery);
  const { seen } = useSeenEmergencies();
  useSyncExternalStore(onNavigation, () => currentRoute()?.key);

  // What the app starts with is not news: the phone's own copy, or else the first answer.
  useEffect(() => {
    if (!seen && (posts || isError)) markSeen(posts ?? []);
  }, [seen, posts, isError]);
  useEffect(() => () => useSeenEmergencies.setState({ seen: null }), []);

  const post = posts?.find((each) => seen && isUnseen(each, seen) && !mustWait(each));
  return { post, dismiss: () => post && markSeen([post]) };
}
