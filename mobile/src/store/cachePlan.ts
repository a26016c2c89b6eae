import type { InfiniteData, Query, QueryKey } from "@tanstack/react-query";
import { PAGE_SIZE, type Post } from "@tribal-news/contract";
import {
  cachedPosts,
  type Held,
  holdsPosts,
  mapPosts,
  postsIn,
  postsOnPage,
} from "../api/cachedPosts";
import { DOUBTED } from "../api/keptList";
import { ADMIN, FLEETING, serverCache } from "../api/serverCache";
import { CACHE_ENTRY_BYTES, CACHED_PAGES } from "../constants/limits";

/** A reply as it is stored. Each post in it is only `{ id }`, and is stored once, by itself. */
export interface Entry {
  queryKey: QueryKey;
  updatedAt: number;
  data: unknown;
}

export const POST_ROW = "post:";

/** Small, and what matters most with no signal, so never evicted. */
const ESSENTIAL_ROOTS: unknown[] = ["alerts", "community", "likedIds"];
// Lower ranks are kept first. A post in a list ranks by its place there, so every chip keeps its top.
const RANKS = { essential: 0, list: 1, topPost: 2, otherReply: 5, openedPost: PAGE_SIZE };
/** Stands for a row's key and the store's own bookkeeping. */
const ROW_OVERHEAD = 200;

interface Row {
  text: string;
  bytes: number;
}
type Candidate = Row & { name: string; rank: number; at: number };

const rows = new WeakMap<object, Row>();

function rowFor(source: object, value: () => unknown): Row {
  const known = rows.get(source);
  if (known) return known;
  const text = JSON.stringify(value());
  const row = { text, bytes: new TextEncoder().encode(text).length + ROW_OVERHEAD };
  rows.set(source, row);
  return row;
}

export const isKept = ({ queryKey: [root] }: { queryKey: QueryKey }): boolean =>
  root !== ADMIN && root !== FLEETING;

function firstPagesOf({ state: { data } }: Query): unknown {
  const { pages, pageParams = [] } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages) return data;
  return { pages: pages.slice(0, CACHED_PAGES), pageParams: pageParams.slice(0, CACHED_PAGES) };
}

function rankOf({ queryKey }: Query, data: unknown): number {
  if (ESSENTIAL_ROOTS.includes(queryKey[0])) return RANKS.essential;
  if (!holdsPosts(queryKey)) return RANKS.otherReply;
  return "pages" in (data as Held) ? RANKS.list : RANKS.openedPost;
}

function candidatesFrom(query: Query, freshest: ReturnType<typeof cachedPosts>): Candidate[] {
  const { queryKey, queryHash, state } = query;
  const data = firstPagesOf(query);
  const held = holdsPosts(queryKey) ? (data as Held) : null;
  const rank = rankOf(query, data);
  const entry = (): Entry => ({
    queryKey,
    updatedAt: state.dataUpdatedAt,
    data: held ? mapPosts(held, ({ id }) => ({ id })) : data,
  });
  const posts = (held ? postsIn(held) : []).map((copy, place): Candidate => {
    const post = freshest.get(copy.id)?.post ?? copy;
    return {
      ...rowFor(post, () => post),
      name: POST_ROW + post.id,
      rank: rank === RANKS.list ? RANKS.topPost + place : rank,
      at: state.dataUpdatedAt,
    };
  });
  return [...posts, { ...rowFor(state, entry), name: queryHash, rank, at: state.dataUpdatedAt }];
}

/** What the phone should hold now, by row name: all that is essential, and the best of the rest. */
export function planCache(room: number): { texts: Map<string, string>; evictableBytes: number } {
  const freshest = cachedPosts();
  const candidates = serverCache
    .getQueryCache()
    .findAll({ predicate: (query) => isKept(query) && query.state.data !== undefined })
    .flatMap((query) => candidatesFrom(query, freshest))
    .sort((a, b) => a.rank - b.rank || b.at - a.at);
  const texts = new Map<string, string>();
  let used = 0;
  let evictableBytes = 0;
  for (const { name, text, bytes, rank } of candidates) {
    const isEvictable = rank !== RANKS.essential;
    if (texts.has(name) || bytes > CACHE_ENTRY_BYTES) continue;
    if (isEvictable && used + bytes > room) continue;
    texts.set(name, text);
    used += bytes;
    if (isEvictable) evictableBytes += bytes;
  }
  return { texts, evictableBytes };
}

/** A stored reply with its posts put back, or nothing if none of them was kept. */
export function withPosts({ queryKey, data }: Entry, posts: Map<string, Post>): unknown {
  if (!holdsPosts(queryKey)) return data;
  const named = data as Held<{ id: string }>;
  const isHere = ({ id }: { id: string }): boolean => posts.has(id);
  const wanted = postsIn(named);
  if (wanted.length > 0 && !wanted.some(isHere)) return undefined;
  // A page that lost posts to make room is fetched again by the next refresh.
  for (const page of "pages" in named ? named.pages : [])
    if (!postsOnPage(page).every(isHere)) page.readAt = DOUBTED;
  return mapPosts(named, ({ id }) => posts.get(id));
}
