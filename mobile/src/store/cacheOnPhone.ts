import AsyncStorage from "@react-native-async-storage/async-storage";
import { type Post, sharingTurns, takingTurns } from "@tribal-news/contract";
import { serverCache } from "../api/serverCache";
import { CACHE_BYTES } from "../constants/limits";
import { type Entry, isKept, planCache, POST_ROW, withPosts } from "./cachePlan";
import { keysUnder } from "./storageKeys";

// Keys are `cache:<version>:<owner>:<row>`. Raise the version when a cached reply changes shape:
// rows of a version that is not read here are dropped.
const ROOT = "cache:";
const prefixFor = (owner: string, version: number = 2): string => `${ROOT}${version}:${owner}:`;
/** Its replies hold whole posts. */
const FIRST_VERSION = 1;

const ownerOf = (key: string): string => key.split(":")[2] ?? "";
const keysOf = async (owner: string): Promise<string[]> =>
  (await keysUnder(ROOT)).filter((key) => ownerOf(key) === owner);

let openOwner: string | null = null;
/** Shrinks, until the next start, each time that the phone turns out to be full. */
let room = CACHE_BYTES;
let evictableBytes = 0;
let stored = new Map<string, string | null>();
const inTurn = takingTurns();

async function removeAll(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

function shrink(): boolean {
  if (evictableBytes === 0) return false;
  room = evictableBytes / 2;
  return true;
}

async function write(owner: string): Promise<void> {
  const plan = planCache(room);
  evictableBytes = plan.evictableBytes;
  const wanted = new Map([...plan.texts].map(([name, text]) => [prefixFor(owner) + name, text]));
  // Listed each time, since another tab may have added or removed rows.
  const present = new Set(await keysOf(owner));
  await removeAll([...present].filter((key) => !wanted.has(key)));
  const changed = [...wanted].filter(
    ([key, text]) => !present.has(key) || stored.get(key) !== text,
  );
  try {
    if (changed.length > 0) await AsyncStorage.multiSet(changed);
    stored = wanted;
  } catch {
    if (shrink() && owner === openOwner) await write(owner);
  }
}

/** Brings the phone in line with React Query. Changes that come during a write share the next one. */
const mirror = sharingTurns(inTurn, async () => {
  if (openOwner) await write(openOwner).catch(() => {});
});

serverCache.getQueryCache().subscribe((event) => {
  const isChange =
    event.type === "removed" ||
    (event.type === "updated" && ["success", "setState"].includes(event.action.type));
  if (isChange && openOwner && isKept(event.query)) void mirror();
});

/** Finishes what is being written, and stops mirroring. */
export function closeCache(): Promise<void> {
  return inTurn(async () => {
    openOwner = null;
  });
}

function readRows<Value>(prefix: string, isWanted: (name: string) => boolean): Value[] {
  return [...stored].flatMap(([key, text]) => {
    if (!text || !key.startsWith(prefix) || !isWanted(key.slice(prefix.length))) return [];
    try {
      return [JSON.parse(text) as Value];
    } catch {
      // A damaged row is fetched again.
      return [];
    }
  });
}

function restore({ queryKey, updatedAt }: Entry, data: unknown): void {
  serverCache.setQueryData(queryKey, (fresher) => (fresher ? undefined : data), { updatedAt });
}

/** Loads one owner's cache into React Query, and mirrors changes from then on. */
export async function openCache(owner: string): Promise<void> {
  await closeCache();
  room = CACHE_BYTES;
  const keys = await keysOf(owner);
  // What cannot be read is replaced by the next write.
  stored = new Map(await AsyncStorage.multiGet(keys).catch(() => []));
  const isPost = (name: string): boolean => name.startsWith(POST_ROW);
  const posts = new Map(readRows<Post>(prefixFor(owner), isPost).map((post) => [post.id, post]));
  for (const entry of readRows<Entry>(prefixFor(owner), (name) => !isPost(name)))
    restore(entry, withPosts(entry, posts));
  for (const entry of readRows<Entry>(prefixFor(owner, FIRST_VERSION), () => true))
    restore(entry, entry.data);
  openOwner = owner;
  // A new owner starts with what was carried over from the last.
  if (keys.length === 0) await mirror();
}

export async function removeCachesBut(owners: string[]): Promise<void> {
  await removeAll((await keysUnder(ROOT)).filter((key) => !owners.includes(ownerOf(key))));
}

/** Gives up half of what can be fetched again, for unsent work. Resolves to false if there is none. */
export async function evictCache(): Promise<boolean> {
  await mirror();
  if (!openOwner || !shrink()) return false;
  await mirror();
  return true;
}
