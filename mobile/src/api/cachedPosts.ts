import type { InfiniteData, Query } from "@tanstack/react-query";
import type { FeedPage, Page, Post } from "@tribal-news/contract";
import { alertsQuery, FEED_KEY } from "./feed";
import { favouritesQuery } from "./likes";
import { POST_KEY } from "./posts";
import { serverCache } from "./serverCache";

type PostPage = Page<Post> & Partial<FeedPage>;
type Held = Post | Post[] | InfiniteData<PostPage>;

const ROOTS: unknown[] = [
  FEED_KEY[0],
  POST_KEY[0],
  alertsQuery.queryKey[0],
  favouritesQuery.queryKey[0],
];

function queriesWithPosts(): Query[] {
  return serverCache
    .getQueryCache()
    .findAll({ predicate: ({ queryKey, state }) => ROOTS.includes(queryKey[0]) && !!state.data })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt);
}

function postsIn(held: Held): Post[] {
  if (!("pages" in held)) return [held].flat();
  return held.pages.flatMap(({ alerts = [], pinned, featured = [], items }) =>
    alerts.concat(pinned ?? [], featured, items),
  );
}

/** The freshest copy of every post on the phone, by id, with when it was fetched. */
export function cachedPosts(): Map<string, { post: Post; checkedAt: number }> {
  return new Map(
    queriesWithPosts().flatMap(({ state }) =>
      postsIn(state.data as Held).map(
        (post) => [post.id, { post, checkedAt: state.dataUpdatedAt }] as const,
      ),
    ),
  );
}

/** Takes posts out of every cached view, without making any view look fresher than it is. */
export function dropCachedPosts(ids: Set<string>): void {
  const stays = (post: Post): boolean => !ids.has(post.id);
  const prune = (page: PostPage): PostPage => ({
    ...page,
    items: page.items.filter(stays),
    alerts: page.alerts?.filter(stays),
    featured: page.featured?.filter(stays),
    pinned: page.pinned && stays(page.pinned) ? page.pinned : null,
  });
  for (const query of queriesWithPosts()) {
    const { queryKey, state } = query;
    const held = state.data as Held;
    if (postsIn(held).every(stays)) continue;
    if (!Array.isArray(held) && !("pages" in held)) {
      serverCache.getQueryCache().remove(query);
      continue;
    }
    const pruned = Array.isArray(held)
      ? held.filter(stays)
      : { ...held, pages: held.pages.map(prune) };
    serverCache.setQueryData(queryKey, pruned, { updatedAt: state.dataUpdatedAt });
    if (state.isInvalidated) query.invalidate();
  }
}
