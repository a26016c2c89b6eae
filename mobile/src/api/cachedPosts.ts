import type { InfiniteData, Query, QueryKey } from "@tanstack/react-query";
import type { Page, Post } from "@tribal-news/contract";
import { alertsQuery, FEED_KEY, SEARCH_KEY } from "./feed";
import type { Dated } from "./keptList";
import { favouritesQuery } from "./likes";
import { POST_KEY } from "./posts";
import { serverCache } from "./serverCache";

type Named = { id: string };

export type PostPage<Item = Post> = Dated<
  Page<Item> & { alerts?: Item[]; pinned?: Item | null; featured?: Item[] }
>;
/** The shapes in which replies hold posts. */
export type Held<Item = Post> = Item | Item[] | InfiniteData<PostPage<Item>>;

const HOLDERS = [FEED_KEY, SEARCH_KEY, POST_KEY, alertsQuery.queryKey, favouritesQuery.queryKey];

export const holdsPosts = (queryKey: QueryKey): boolean =>
  HOLDERS.some((key: QueryKey) => key.every((part, index) => part === queryKey[index]));

export const queriesWithPosts = (): Query[] =>
  serverCache
    .getQueryCache()
    .findAll({ predicate: ({ queryKey, state }) => holdsPosts(queryKey) && !!state.data });

export const postsOnPage = <Item>({ alerts, pinned, featured, items }: PostPage<Item>): Item[] =>
  (alerts ?? []).concat(pinned ?? [], featured ?? [], items);

export function postsIn<Item extends Named>(held: Held<Item>): Item[] {
  if (Array.isArray(held)) return held;
  return "pages" in held ? held.pages.flatMap(postsOnPage) : [held];
}

/** The same reply with each post changed, or left out where `change` gives nothing. */
export function mapPosts<From extends Named, To>(
  held: Held<From>,
  change: (post: From) => To | undefined,
): Held<To> | undefined {
  const changeAll = (posts: From[]): To[] => posts.flatMap((post) => change(post) ?? []);
  if (Array.isArray(held)) return changeAll(held);
  if (!("pages" in held)) return change(held);
  const pages = held.pages.map(({ alerts, pinned, featured, items, ...page }) => ({
    ...page,
    ...(alerts && { alerts: changeAll(alerts) }),
    ...(featured && { featured: changeAll(featured), pinned: (pinned && change(pinned)) ?? null }),
    items: changeAll(items),
  }));
  return { ...held, pages };
}

/** The freshest copy of every post on the phone, by id, with when it was fetched. */
export function cachedPosts(): Map<string, { post: Post; checkedAt: number }> {
  const freshest = new Map<string, { post: Post; checkedAt: number }>();
  function offer(posts: Post[], checkedAt: number): void {
    for (const post of posts) {
      if (checkedAt >= (freshest.get(post.id)?.checkedAt ?? 0))
        freshest.set(post.id, { post, checkedAt });
    }
  }
  for (const { state } of queriesWithPosts()) {
    const held = state.data as Held;
    if (!("pages" in held)) offer(postsIn(held), state.dataUpdatedAt);
    else
      for (const page of held.pages) offer(postsOnPage(page), page.readAt ?? state.dataUpdatedAt);
  }
  return freshest;
}
