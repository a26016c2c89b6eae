import type { FeedQuery } from "@tribal-news/contract";
import { LRUCache } from "lru-cache";
import type { Reader } from "../audience";
import type { Db } from "../db/schema";
import { pack, type Packed } from "../http/packed";
import { nextScheduledChange } from "./nextChange";
import { buildAlertsPage, buildFeedPage } from "./page";

const MAX_BYTES = 24 * 1024 * 1024;
const MAX_PAGES = 2000;

type PageQuery = FeedQuery & { alertsOnly?: true };

export interface PackedPage extends Packed {
  builtAt: number;
  lapsesAt: number;
}

async function packPage(db: Db, reader: Reader, query: PageQuery): Promise<PackedPage> {
  const builtAt = Date.now();
  const lapsesAt = await nextScheduledChange(db, builtAt);
  const page = query.alertsOnly
    ? await buildAlertsPage(db, reader, builtAt)
    : await buildFeedPage(db, reader, query, builtAt);
  return { ...(await pack(JSON.stringify(page))), builtAt, lapsesAt };
}

/** Pages by feed version, set of groups and query. Nothing in a page is personal. */
export class FeedCache {
  #version = -1;
  #building = new Map<string, Promise<PackedPage>>();
  #pages = new LRUCache<string, PackedPage>({
    max: MAX_PAGES,
    maxSize: MAX_BYTES,
    // zlib hands back a view of a larger block, all of which stays in memory.
    sizeCalculation: (page) => page.gzipped.buffer.byteLength,
  });

  constructor(private readonly db: Db) {}

  /** `version` must have been read after the request came in. */
  async get(version: number, reader: Reader, query: PageQuery): Promise<PackedPage> {
    if (version > this.#version) this.#pages.clear();
    this.#version = version;
    const { category = query.alertsOnly ? "alerts" : "", view = "", cursor = "", q = "" } = query;
    const groups = reader?.groupIds.join() ?? "";
    const key = `${version} ${groups} ${category} ${view} ${cursor.length} ${cursor}${q}`;
    const now = Date.now();

    const cached = this.#pages.get(key);
    if (cached && cached.builtAt <= now && now < cached.lapsesAt) return cached;
    const page = await this.#build(key, reader, query);
    // A build that was already under way may date from before a scheduled change.
    return now < page.lapsesAt ? page : this.#build(key, reader, query);
  }

  /** A crowd that asks for the same page shares one build. */
  #build(key: string, reader: Reader, query: PageQuery): Promise<PackedPage> {
    let building = this.#building.get(key);
    if (!building) {
      building = packPage(this.db, reader, query)
        .then((page) => {
          this.#pages.set(key, page);
          return page;
        })
        .finally(() => this.#building.delete(key));
      this.#building.set(key, building);
    }
    return building;
  }
}
