import type { InfiniteData, UseQueryOptions } from "@tanstack/react-query";
import type { ConsolePostsQuery, Page, Post, PostChanges } from "@tribal-news/contract";
import { hasCode } from "./failure";
import { http } from "./http";
import { itemsOf, type PagedOptions, pagedQuery } from "./paged";
import { ADMIN, refreshQueries, serverCache } from "./serverCache";

const LIST_KEY = [ADMIN, "postList"];
export const UNSENT_POSTS_KEY = [ADMIN, "unsentPosts"];

export const refreshManagedPosts = (): Promise<void> => refreshQueries(LIST_KEY, UNSENT_POSTS_KEY);

export const managedPostsQuery = (status: ConsolePostsQuery["status"]): PagedOptions<Page<Post>> =>
  pagedQuery([...LIST_KEY, status], "/admin/posts", { status });

/** A post as the console's list last showed it. */
export const listedPost = (id?: string): Post | undefined =>
  serverCache
    .getQueriesData<InfiniteData<Page<Post>>>({ queryKey: LIST_KEY })
    .flatMap(([, list]) => itemsOf(list))
    .find((post) => post.id === id);

export const managedPostQuery = (id: string): UseQueryOptions<Post> => ({
  queryKey: [ADMIN, "postToEdit", id],
  queryFn: () => http.get(`/admin/posts/${id}`),
  // A cached copy could be older than a colleague's edit.
  gcTime: 0,
});

/** Each different version that was sent under one key, newest first. Any of them may have landed. */
export interface Attempts {
  key: string;
  versions: [PostChanges, ...PostChanges[]];
}

export function changePost(
  id: string,
  { key, versions }: Attempts,
  replaces?: PostChanges["replaces"],
): Promise<Post> {
  return http.patch(
    `/admin/posts/${id}`,
    { ...versions[0], replaces },
    `${key}-${versions.length}`,
  );
}

/** The newest version is stored only if the key is unused; older ones can then only find their post. */
async function storeOrFind(key: string, [version, ...older]: PostChanges[]): Promise<Post> {
  try {
    return await http.post<Post>("/admin/posts", version, key);
  } catch (error) {
    if (hasCode(error, "key_reused") && older.length > 0) return storeOrFind(key, older);
    throw error;
  }
}

/** Stores one post, even when a reply was lost and the text was changed before trying again. */
export async function createPost(attempts: Attempts): Promise<Post> {
  const post = await storeOrFind(attempts.key, attempts.versions);
  return attempts.versions.length > 1 ? changePost(post.id, attempts) : post;
}
