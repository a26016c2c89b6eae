import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Post } from "@tribal-news/contract";
import { useState } from "react";
import { listedPost, managedPostQuery } from "../../api/managedPosts";
import { ADMIN } from "../../api/serverCache";
import { useConnection } from "../../store/connection";
import { editorDrafts, postDraftId } from "../../store/editorDrafts";

/** The server's copy of a post or, when that cannot be had, the last one seen on this phone. */
export function usePostToEdit(id?: string): { post?: Post; query: UseQueryResult<Post> } {
  const enabled = id !== undefined;
  const query = useQuery({ ...managedPostQuery(id ?? ""), enabled });
  const onPhone = useQuery({
    queryKey: [ADMIN, "postOnPhone", id],
    queryFn: async () =>
      listedPost(id) ?? (await editorDrafts().read(postDraftId(id)))?.editedPost ?? null,
    enabled,
    gcTime: 0,
    staleTime: "static",
  });
  const [openedOffline] = useState(() => useConnection.getState().isOffline);
  const makesDo = openedOffline || query.errorUpdateCount > 0;
  return { post: query.data ?? ((makesDo && onPhone.data) || undefined), query };
}
