import { inZone, matchesSearch, type Post } from "@tribal-news/contract";
import { cachedPosts } from "../../api/cachedPosts";
import type { FeedData, FeedFilter } from "../../api/feed";
import { itemsOf } from "../../api/paged";
import type { PostCardProps } from "../../components/PostCard";
import { strings } from "../../i18n/en";
import { hasLargeText } from "../../styles/tokens";
import { type Clock, isThisYear } from "../../utils/when";

export type FeedRow = { id: string } & (
  | ({ type: "post" } & PostCardProps)
  | { type: "carousel"; posts: Post[] }
  | { type: "month"; title: string }
);

const rowOf = (post: Post): FeedRow => ({ id: post.id, type: "post", post });

/** The pin, the carousel, then the list. Posts newer than `until` are left out, and none shows twice. */
export function feedRows(data: FeedData | undefined, until: string | null): FeedRow[] {
  const shown = new Set<string>();
  const take = (posts: Post[]): Post[] =>
    posts.filter(
      ({ id, publishAt }) =>
        !(until && publishAt && publishAt > until) && !shown.has(id) && shown.add(id),
    );
  const first = data?.pages[0];
  const marked = (posts: Post[], standing: PostCardProps["standing"]): FeedRow[] =>
    posts.map((post) => ({ id: post.id, type: "post", post, standing }));
  const rows = marked(take(first?.pinned ? [first.pinned] : []), "pinned");
  const featured = take(first?.featured ?? []);
  // A slide's height is fixed, and would cut large text off.
  if (hasLargeText) rows.push(...marked(featured, "featured"));
  else if (featured.length > 0) rows.push({ id: "carousel", type: "carousel", posts: featured });
  return rows.concat(take(itemsOf(data)).map(rowOf));
}

export function newestIn(data: FeedData | undefined): string | null {
  const { pinned, featured = [], items = [] } = data?.pages[0] ?? {};
  return (
    items
      .concat(featured, pinned ?? [])
      .flatMap((post) => post.publishAt ?? [])
      .sort()
      .pop() ?? null
  );
}

export function withMonths(rows: FeedRow[], clock: Clock): FeedRow[] {
  const { month, monthWithYear } = strings.formats;
  let last = "";
  return rows.flatMap((row): FeedRow[] => {
    if (row.type !== "post" || !row.post.eventStart) return [row];
    // What is already under way belongs to this month.
    const start = inZone(Math.max(Date.parse(row.post.eventStart), clock.now), clock.zone);
    const title = start.format(isThisYear(start.format("YYYY"), clock) ? month : monthWithYear);
    if (title === last) return [row];
    last = title;
    return [{ id: `month-${row.id}`, type: "month", title }, row];
  });
}

export function searchOnPhone({ category, q = "" }: FeedFilter): FeedRow[] {
  return [...cachedPosts().values()]
    .map(({ post }) => post)
    .filter((post) => (!category || post.category === category) && matchesSearch(post, q))
    .sort((a, b) => (b.publishAt ?? "").localeCompare(a.publishAt ?? ""))
    .map(rowOf);
}
