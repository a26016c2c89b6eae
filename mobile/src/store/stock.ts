import type { FetchQueryOptions, QueryKey } from "@tanstack/react-query";
import { CATEGORIES, MINUTE, type Page, type Post } from "@tribal-news/contract";
import { type PostPage, postsOnPage } from "../api/cachedPosts";
import { type FeedFilter, feedQuery } from "../api/feed";
import { formsQuery } from "../api/forms";
import { groupsQuery } from "../api/groups";
import { doubtPages, DOUBTED, pagesOf } from "../api/keptList";
import { favouritesQuery, likedIdsQuery } from "../api/likes";
import { inboxQuery } from "../api/notifications";
import type { PagedOptions } from "../api/paged";
import { findQuery, serverCache } from "../api/serverCache";
import { CACHED_PAGES } from "../constants/limits";
import { currentUser } from "./session";

const STOCK_LASTS = 15 * MINUTE;

const EVERY_VIEW: FeedFilter[] = [
  {},
  ...CATEGORIES.map((category) => ({ category })),
  { category: "event", view: "upcoming" },
  { category: "job", view: "open" },
];

const everyList = (): { queryKey: QueryKey }[] => [
  ...EVERY_VIEW.map(feedQuery),
  inboxQuery,
  ...(currentUser() ? [favouritesQuery] : []),
];

const isOld = (readAt: number = DOUBTED): boolean => Math.abs(Date.now() - readAt) > STOCK_LASTS;

const placeOf = (post: Post): string =>
  [post.publishAt, post.eventStart, post.jobClosesAt, post.pinned, post.featured].join();

/** How many of a view's pages must be fetched again to put this post where it now belongs. */
function pagesUpset({ category, view }: FeedFilter, pages: PostPage[], post: Post): number {
  const belongs = !category || category === post.category;
  const copy = pages.flatMap(postsOnPage).find(({ id }) => id === post.id);
  if (copy) return belongs && placeOf(copy) === placeOf(post) ? 0 : pages.length;
  if (!belongs) return 0;
  if (view) return pages.length;
  const isNewer = (other?: Post): boolean => (other?.publishAt ?? "") > (post.publishAt ?? "");
  return 1 + pages.filter(({ items }) => isNewer(items.at(-1))).length;
}

/** Has the next `stockUp` fetch the pages that a new or changed post has put out of order. */
export function makeRoomFor(post: Post): void {
  for (const filter of EVERY_VIEW) {
    const query = findQuery(feedQuery(filter).queryKey);
    if (query) doubtPages(query, pagesUpset(filter, pagesOf<PostPage>(query), post));
  }
}

/** For when the reader's groups change, and any page may gain or lose something. */
export function doubtEveryList(): void {
  for (const query of everyList().map(({ queryKey }) => findQuery(queryKey)))
    if (query) doubtPages(query, Infinity);
}

async function stockList(options: { queryKey: QueryKey }): Promise<void> {
  const query = findQuery(options.queryKey);
  const kept = pagesOf(query).slice(0, CACHED_PAGES);
  if (query) doubtPages(query, kept.findLastIndex(({ readAt }) => isOld(readAt)) + 1);
  if (kept.length > 0 && pagesOf(query).every(({ readAt }) => readAt !== DOUBTED)) return;
  const list = options as PagedOptions<Page<unknown>>;
  await serverCache.fetchInfiniteQuery({ ...list, staleTime: 0 });
}

async function stockReply(options: { queryKey: QueryKey }): Promise<void> {
  if (!isOld(serverCache.getQueryState(options.queryKey)?.dataUpdatedAt)) return;
  await serverCache.fetchQuery(options as FetchQueryOptions);
}

/** Fetches what is missing, old or in doubt, one thing at a time, for when there is no signal. */
export async function stockUp(isStopped: () => boolean): Promise<void> {
  for (const list of everyList()) if (!isStopped()) await stockList(list);
  const user = currentUser();
  if (!user) return;
  // The editors need the groups.
  const replies = [likedIdsQuery, ...(user.role === "admin" ? [groupsQuery] : []), formsQuery];
  for (const reply of replies) if (!isStopped()) await stockReply(reply);
}
