import AsyncStorage from "@react-native-async-storage/async-storage";
import { type InfiniteData, type Query, type QueryKey } from "@tanstack/react-query";
import { ADMIN, FLEETING, serverCache } from "../api/serverCache";
import { CACHE_BYTES, CACHE_ENTRY_BYTES, CACHED_PAGES } from "../constants/limits";

// Raise the version when a cached reply changes shape; older entries are then dropped at start.
const ROOT = "cache:";
const prefixFor = (owner: string): string => `${ROOT}1:${owner}:`;

/** Small, and what matters most with no signal, so never evicted. */
const ESSENTIAL: unknown[] = ["alerts", "community", "likedIds"];

interface Entry {
  queryKey: QueryKey;
  updatedAt: number;
  data: unknown;
}

const kept = new Map<string, { bytes: number; rank: number }>();
let prefix: string | null = null;
let writing: Promise<unknown> = Promise.resolve();

const bytesIn = (text: string): number => new TextEncoder().encode(text).length;

/** Lower ranks are evicted first: single posts, then lists, each oldest first. */
function rankOf({ queryKey: [root], updatedAt }: Entry): number {
  if (ESSENTIAL.includes(root)) return Infinity;
  return root === "post" ? updatedAt : updatedAt * 2;
}

/** A long list keeps only as many of its first pages as fit. */
function serialise(entry: Entry, pageCount: number = CACHED_PAGES): string | null {
  const { pages, pageParams } = (entry.data ?? {}) as Partial<InfiniteData<unknown>>;
  const data = pages
    ? { pages: pages.slice(0, pageCount), pageParams: pageParams?.slice(0, pageCount) }
    : entry.data;
  const text = JSON.stringify({ ...entry, data });
  if (bytesIn(text) <= CACHE_ENTRY_BYTES) return text;
  return pages && pageCount > 1 ? serialise(entry, pageCount - 1) : null;
}

async function evictDownTo(limit: number): Promise<void> {
  let total = [...kept.values()].reduce((sum, { bytes }) => sum + bytes, 0);
  for (const [key, { bytes, rank }] of [...kept].sort(([, a], [, b]) => a.rank - b.rank)) {
    if (total <= limit || rank === Infinity) return;
    total -= bytes;
    kept.delete(key);
    await AsyncStorage.removeItem(key);
  }
}

async function save(key: string, entry: Entry): Promise<void> {
  const text = entry.data === undefined ? null : serialise(entry);
  kept.delete(key);
  if (text === null) return AsyncStorage.removeItem(key);
  await evictDownTo(CACHE_BYTES - bytesIn(text));
  await AsyncStorage.setItem(key, text);
  kept.set(key, { bytes: bytesIn(text), rank: rankOf(entry) });
}

function mirror({ queryKey, queryHash, state }: Query, isRemoved: boolean): void {
  if (prefix === null || queryKey[0] === ADMIN || queryKey[0] === FLEETING) return;
  const key = prefix + queryHash;
  const entry = {
    queryKey,
    updatedAt: state.dataUpdatedAt,
    data: isRemoved ? undefined : state.data,
  };
  // A failed write must not leave an older copy, which may hold what has been withdrawn.
  writing = writing
    .then(() => save(key, entry).catch(() => AsyncStorage.removeItem(key)))
    .catch(() => {});
}

serverCache.getQueryCache().subscribe((event) => {
  if (event.type === "removed") mirror(event.query, true);
  if (event.type === "updated" && event.action.type === "success") mirror(event.query, false);
});

/** Stops mirroring, and waits for what is being written. */
export async function closeCache(): Promise<void> {
  prefix = null;
  await writing;
}

/** Loads one owner's cache into React Query, removes every other, and mirrors changes from then on. */
export async function openCache(owner: string): Promise<void> {
  await closeCache();
  kept.clear();
  const own = prefixFor(owner);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ROOT));
  for (const key of keys) if (!key.startsWith(own)) await AsyncStorage.removeItem(key);
  for (const [key, text] of await AsyncStorage.multiGet(
    keys.filter((key) => key.startsWith(own)),
  )) {
    if (text === null) continue;
    const entry = JSON.parse(text) as Entry;
    serverCache.setQueryData(
      entry.queryKey,
      (fresher: unknown) => (fresher ? undefined : entry.data),
      entry,
    );
    kept.set(key, { bytes: bytesIn(text), rank: rankOf(entry) });
  }
  prefix = own;
}

/** Gives up all that can be fetched again, to make room for unsent work. */
export const evictCache = (): Promise<void> => evictDownTo(0);
