import { matchQuery, type Query, QueryClient, type QueryKey } from "@tanstack/react-query";
import { MINUTE } from "@tribal-news/contract";

/**
 * The first part of a key says what is kept on the phone: everything, but for keys that start with
 * `ADMIN` or `FLEETING`.
 */
export const ADMIN = "admin";
export const FLEETING = "fleeting";

export const serverCache = new QueryClient({
  defaultOptions: {
    // Calls are always tried: failing is how the app learns that it is offline.
    queries: {
      networkMode: "always",
      retry: false,
      refetchOnReconnect: true,
      staleTime: MINUTE,
      gcTime: Infinity,
    },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

for (const root of [ADMIN, FLEETING])
  serverCache.setQueryDefaults([root], { staleTime: 0, gcTime: MINUTE });

/** Marks everything under these keys as out of date, and fetches again what is on screen. */
export async function refreshQueries(...keys: (readonly unknown[])[]): Promise<void> {
  await Promise.all(keys.map((queryKey) => serverCache.invalidateQueries({ queryKey })));
}

/** Hears each answer of the server under a key, and never the phone's own copy. Returns how to stop. */
export function onAnswer(queryKey: QueryKey, listener: (query: Query) => void): () => void {
  return serverCache.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success" || event.action.manual) return;
    if (matchQuery({ queryKey }, event.query)) listener(event.query);
  });
}

export const findQuery = (queryKey: QueryKey): Query | undefined =>
  serverCache.getQueryCache().find({ queryKey });

/** Changes a cached reply without making it look any fresher than it is. */
export function amendQuery(query: Query, data: unknown): void {
  const { dataUpdatedAt, isInvalidated, status, error } = query.state;
  query.setData(data, { manual: true, updatedAt: dataUpdatedAt });
  query.setState({ isInvalidated, status, error });
}
