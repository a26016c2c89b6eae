import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from "@tanstack/react-query";
import type { Page } from "@tribal-news/contract";
import { http } from "./http";

export type PagedOptions<Reply> = UseInfiniteQueryOptions<
  Reply,
  Error,
  InfiniteData<Reply>,
  QueryKey,
  string | null
>;

/** Options for `useInfiniteQuery` over a route that answers `{ items, nextCursor }`. */
export function pagedQuery<Reply extends Page<unknown>>(
  queryKey: QueryKey,
  url: string,
  params?: object,
): PagedOptions<Reply> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => http.get<Reply>(url, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function itemsOf<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Every item of a paged route, for short lists such as groups. */
export async function fetchAllPages<Item>(url: string, params?: object): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await http.get(url, { ...params, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
