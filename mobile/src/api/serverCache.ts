import { QueryClient } from "@tanstack/react-query";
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
