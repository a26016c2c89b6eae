import { SECOND } from "@tribal-news/contract";
import type { Db } from "../db/schema";

const MAX_ENTRIES = 200;

/** Pass `feedVersion` when it is already known, to save reading it. */
export type CrowdCache<Value> = (
  key: string,
  make: () => Promise<Value>,
  feedVersion?: number | null,
) => Promise<Value>;

/**
 * Lets everyone who asks for the same thing in the same second share one making of it. A change to
 * any post, on any server, empties it at once; a change that time alone brings shows within the second.
 */
export function crowdCache<Value>(db: Db): CrowdCache<Value> {
  const versionQuery = db.selectFrom("community").select("feedVersion").compile();
  const made = new Map<string, Promise<Value>>();
  let madeFor = "";

  return async (key, make, feedVersion) => {
    const version = feedVersion ?? (await db.executeQuery(versionQuery)).rows[0]?.feedVersion;
    const moment = `${version}:${Math.floor(Date.now() / SECOND)}`;
    if (moment !== madeFor || made.size >= MAX_ENTRIES) made.clear();
    madeFor = moment;
    const value = made.get(key) ?? make();
    made.set(key, value);
    return value;
  };
}
