import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Post } from "@tribal-news/contract";
import { useState } from "react";
import { listedPost, managedPostQuery } from "../../api/managedPosts";
import { ADMIN } from "../../api/serverCache";
import { isOfflineNow } from "../../store/connection";
import { type EditorDraft, editorDrafts, postDraftId } from "../../store/editorDrafts";

interface PostToEdit {
  /** The server's copy or, when that cannot be had, the last one seen on this phone. */
  post?: Post;
  /** The same, but with the title and text that kept changes were typed over. */
  basis?: Post;
  query: UseQueryResult<Post>;
}

function basisOf(post: Post, { editedPost = post, ...changes }: EditorDraft): Post {
  const { title } = "title" in changes ? editedPost : post;
  const { body } = "body" in changes ? editedPost : post;
  return { ...post, title, body };
}

export function usePostToEdit(id?: string): PostToEdit {
  const enabled = id !== undefined;
  const query = useQuery({ ...managedPostQuery(id ?? ""), enabled });
  const { data: onPhone } = useQuery({
    queryKey: [ADMIN, "postOnPhone", id],
    queryFn: async () => {
      const draft = await editorDrafts()
        .read(postDraftId(id))
        .catch(() => null);
      return { draft: draft ?? {}, copy: listedPost(id) ?? draft?.editedPost };
    },
    enabled,
    gcTime: 0,
    staleTime: "static",
  });
  const [openedOffline] = useState(isOfflineNow);
  const makesDo = openedOffline || query.errorUpdateCount > 0;
  const post = query.data ?? (makesDo ? onPhone?.copy : undefined);
  return post && onPhone ? { post, basis: basisOf(post, onPhone.draft), query } : { query };
}
