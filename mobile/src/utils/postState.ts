import { type Post, type PostStatus, toMillis } from "@tribal-news/contract";

/** Here `published` means live, and `scheduled` published for a time that is still to come. */
export type PostState = PostStatus | "scheduled";

export function stateOf(
  { status, publishAt }: Pick<Post, "status"> & { publishAt?: string | null },
  now: number,
): PostState {
  return status === "published" && publishAt && toMillis(publishAt) > now ? "scheduled" : status;
}
