import type { InfiniteData, Query, QueryKey } from "@tanstack/react-query";
import { type Page, PAGE_SIZE } from "@tribal-news/contract";
import { http } from "./http";
import { type PagedOptions, pagedQuery } from "./paged";
import { amendQuery } from "./serverCache";

type Listed = Page<{ id: string }>;

/** `readAt` is when the page was fetched, or `DOUBTED` if the next refresh must fetch it again. */
export type Dated<Reply> = Reply & { readAt?: number };
export const DOUBTED = 0;

/** How many of the `held` pages may be wrong, given a new first page. */
type ReachOfChange<Reply> = (held: Reply[], first: Reply) => number;

export const pagesOf = <Reply = Listed>(query?: Query): Dated<Reply>[] =>
  (query?.state.data as InfiniteData<Dated<Reply>> | undefined)?.pages ?? [];

export const asList = <Reply extends Page<unknown>>(pages: Reply[]): InfiniteData<Reply> => ({
  pages,
  pageParams: pages.map((_, index) => pages[index - 1]?.nextCursor ?? null),
});

/** Has the next refresh of a list read this many of its pages. */
export function doubtPages(query: Query, count: number): void {
  const pages = pagesOf(query).map((page, index) =>
    index < count ? { ...page, readAt: DOUBTED } : page,
  );
  if (count > 0 && pages.length > 0) amendQuery(query, asList(pages));
}

/** The held pages that carry on from the fresh ones, or null if the two do not meet. */
function pagesAfter<Reply extends Listed>(fresh: Reply[], held: Reply[]): Reply[] | null {
  const freshIds = fresh.flatMap(({ items }) => items.map(({ id }) => id));
  const heldIds = held.flatMap(({ items }) => items.map(({ id }) => id));
  const seam = heldIds.indexOf(freshIds.at(-1) ?? "");
  // One match alone may be an item that has moved up from far below.
  if (seam < 1 || heldIds[seam - 1] !== freshIds.at(-2)) return null;
  const later = new Set(heldIds.slice(seam + 1));
  for (const id of freshIds) later.delete(id);
  const rest = held
    .map((page) => ({ ...page, items: page.items.filter(({ id }) => later.has(id)) }))
    .filter(({ items }) => items.length > 0);
  const [stub, next, ...others] = rest;
  if (!stub || !next || stub.items.length >= PAGE_SIZE / 2) return rest;
  return [{ ...next, items: [...stub.items, ...next.items] }, ...others];
}

/**
 * A list that a reader may have scrolled far down. A refresh fetches its first page, and further ones
 * only while they are in doubt. `store/postsOnPhone.ts` keeps the rest true.
 */
export function keptListQuery<Reply extends Listed>(
  queryKey: QueryKey,
  url: string,
  params?: object,
  reachOfChange: ReachOfChange<Reply> = () => 0,
): PagedOptions<Reply> {
  const read = async (cursor: string | null): Promise<Dated<Reply>> => ({
    readAt: Date.now(),
    ...(await http.get<Reply>(url, { ...params, cursor })),
  });

  // Both look at the held pages after each wait, since a withdrawn post may have just left them.
  async function extend(query: Query): Promise<Reply[]> {
    const cursor = pagesOf(query).at(-1)?.nextCursor;
    const added = cursor ? [await read(cursor)] : [];
    return [...pagesOf<Reply>(query), ...added];
  }

  async function refresh(query: Query, signal: AbortSignal): Promise<Reply[]> {
    const first = await read(null);
    const fresh = [first];
    for (let cursor = first.nextCursor; cursor && !signal.aborted;) {
      const held = pagesOf<Reply>(query);
      if (held.length <= 1) break;
      const doubted = held.findLastIndex(({ readAt }) => readAt === DOUBTED) + 1;
      const isDeepEnough = fresh.length >= Math.max(doubted, reachOfChange(held, first));
      const rest = isDeepEnough ? pagesAfter(fresh, held) : null;
      if (rest) return [...fresh, ...rest];
      if (fresh.length >= held.length) break;
      const page = await read(cursor);
      fresh.push(page);
      cursor = page.nextCursor;
    }
    return fresh;
  }

  // React Query would fetch every page again. A persister is its one hook around a whole fetch.
  const persister = async (
    _: unknown,
    { signal }: { signal: AbortSignal },
    query: Query,
  ): Promise<InfiniteData<Reply>> =>
    asList(await (query.state.fetchMeta?.fetchMore ? extend(query) : refresh(query, signal)));
  // Its type wrongly has it return one page.
  return { ...pagedQuery(queryKey, url, params), persister: persister as () => Promise<never> };
}
