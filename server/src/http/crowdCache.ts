import { LRUCache } from "lru-cache";
import type { Db } from "../db/schema";
import { nextScheduledChange } from "../feed/nextChange";

const MAX_BYTES = 24 * 1024 * 1024;
const MAX_ENTRIES = 2000;

/** Pass `feedVersion` when it has been read since the request came in, to save reading it again. */
export type CrowdCache<Value> = (
  key: string,
  make: (now: number) => Promise<Value>,
  feedVersion?: number | null,
) => Promise<Value>;

interface Keeping<Value> {
  /** About how much memory a value holds. */
  bytesOf: (value: Value) => number;
  /** For values that depend on the time in more ways than the feed does. */
  maxAge?: number;
}

interface Made<Value> {
  value: Value;
  madeAt: number;
  lapsesAt: number;
}

/**
 * Lets everyone who asks for the same thing share one making of it. A value lasts until the feed's
 * version rises, on any server, or until the next scheduled post, expiry or closing.
 */
export function crowdCache<Value>(
  db: Db,
  { bytesOf, maxAge = Infinity }: Keeping<Value>,
): CrowdCache<Value> {
  const versionQuery = db.selectFrom("community").select("feedVersion").compile();
  const readVersion = async (): Promise<number> =>
    (await db.executeQuery(versionQuery)).rows[0]?.feedVersion ?? 0;
  const underWay = new Map<string, Promise<Made<Value>>>();
  const kept = new LRUCache<string, Made<Value>>({
    max: MAX_ENTRIES,
    maxSize: MAX_BYTES,
    sizeCalculation: ({ value }, key) => bytesOf(value) + key.length,
  });
  let lastVersion = -1;

  async function makeAndKeep(
    key: string,
    make: (now: number) => Promise<Value>,
  ): Promise<Made<Value>> {
    const madeAt = Date.now();
    const lapsesAt = Math.min(madeAt + maxAge, await nextScheduledChange(db, madeAt));
    const made = { value: await make(madeAt), madeAt, lapsesAt };
    kept.set(key, made);
    return made;
  }

  function share(key: string, make: (now: number) => Promise<Value>): Promise<Made<Value>> {
    const making = underWay.get(key) ?? makeAndKeep(key, make).finally(() => underWay.delete(key));
    underWay.set(key, making);
    return making;
  }

  return async (name, make, feedVersion) => {
    const version = feedVersion ?? (await readVersion());
    if (version > lastVersion) kept.clear();
    lastVersion = version;
    const [key, now] = [`${version} ${name}`, Date.now()];

    const earlier = kept.get(key);
    if (earlier && earlier.madeAt <= now && now < earlier.lapsesAt) return earlier.value;
    const made = await share(key, make);
    // A making that was already under way may date from before a scheduled change.
    return (now < made.lapsesAt ? made : await share(key, make)).value;
  };
}
