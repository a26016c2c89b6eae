import { useQuery } from "@tanstack/react-query";
import { likedIdsQuery } from "../api/likes";
import { withAccount } from "../navigations/signInFlow";
import { useConnection } from "../store/connection";
import { queueErrand, useOutbox } from "../store/outbox";
import { GUEST, useOwner } from "../store/session";
import { toastStorageFull } from "../utils/toast";

/** Each part is selected for this post alone, so a like redraws nothing else. */
export function useLike(postId: string): {
  isLiked: boolean;
  isWaiting: boolean;
  toggle: () => void;
} {
  const enabled = useOwner() !== GUEST;
  const { data: confirmed } = useQuery({
    ...likedIdsQuery,
    enabled,
    refetchOnMount: false,
    select: (ids) => ids.includes(postId),
  });
  const meant = useOutbox(({ errands }) =>
    errands
      .flatMap((errand) => (errand.kind === "like" && errand.postId === postId ? errand.liked : []))
      .pop(),
  );
  const isHeldUp = useOutbox(
    ({ errands }) =>
      meant !== undefined && errands.some(({ failures, refusal }) => failures && !refusal),
  );
  const isWaiting = useConnection(({ isOffline }) => isOffline && meant !== undefined) || isHeldUp;
  const isLiked = meant ?? confirmed ?? false;
  const toggle = (): void =>
    withAccount(() => {
      queueErrand({ kind: "like", postId, liked: !isLiked }).catch(toastStorageFull);
    });
  return { isLiked, isWaiting, toggle };
}
