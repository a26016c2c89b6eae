import {
  CAROUSEL_SIZE,
  type FeedPage,
  type FeedQuery,
  type Page,
  type Post,
  VIEW_CATEGORIES,
} from "@tribal-news/contract";
import { stripAlertIds } from "../alerts/queries";
import { inOrderOfUrgency } from "../alerts/state";
import type { Reader } from "../audience";
import { PAGE_LIMIT, readCursor, toPage } from "../db/paging";
import type { Db } from "../db/schema";
import { invalid } from "../http/refusal";
import { findPin } from "../posts/pin";
import { loadVisiblePosts } from "../posts/queries";
import { searchShelf } from "./search";
import { readShelf } from "./shelfReading";

/** Ids of the posts that are shown above the list, and so are left out of it on every page. */
interface Top {
  alerts: string[];
  pinned: string[];
  featured: string[];
}

async function findTop(db: Db, reader: Reader, query: FeedQuery, now: number): Promise<Top> {
  const top: Top = { alerts: [], pinned: [], featured: [] };
  if (query.q?.trim()) return top;
  top.alerts = await stripAlertIds(db, reader, now);
  if (query.view) return top;

  const pin = await findPin(db, now);
  if (pin) top.pinned = [pin.id];
  const shelf = `featured ${query.category ?? "all"}` as const;
  const featured = await readShelf(db, {
    shelf,
    reader,
    now,
    position: null,
    limit: CAROUSEL_SIZE + 1,
  });
  top.featured = featured
    .map(({ id }) => id)
    .filter((id) => id !== pin?.id)
    .slice(0, CAROUSEL_SIZE);
  return top;
}

/** The `alerts` of a first page, alone. */
export async function buildAlertsPage(db: Db, reader: Reader, now: number): Promise<Page<Post>> {
  const posts = await loadVisiblePosts(db, reader, await stripAlertIds(db, reader, now), now);
  return { items: inOrderOfUrgency(posts), nextCursor: null };
}

export async function buildFeedPage(
  db: Db,
  reader: Reader,
  query: FeedQuery,
  now: number,
): Promise<FeedPage> {
  const { category, view, q } = query;
  if (view && category && category !== VIEW_CATEGORIES[view]) {
    throw invalid({ view: `This view is for the category ${VIEW_CATEGORIES[view]}.` });
  }
  const position = readCursor(query.cursor);
  const top = await findTop(db, reader, query, now);
  const topIds = [...top.alerts, ...top.pinned, ...top.featured];

  const shelf = view ?? category ?? "all";
  const wanted = { shelf, reader, now, position, limit: PAGE_LIMIT + topIds.length } as const;
  const places = q?.trim() ? await searchShelf(db, wanted, q) : await readShelf(db, wanted);
  const listed = places.filter(({ id }) => !topIds.includes(id));
  const { items, nextCursor } = toPage(listed, (place) => place);
  const itemIds = items.map(({ id }) => id);

  // The audience rule is applied again here, in case a post was changed since its id was read.
  const posts = await loadVisiblePosts(
    db,
    reader,
    position ? itemIds : [...topIds, ...itemIds],
    now,
  );
  const among = (ids: string[]): Post[] => posts.filter((post) => ids.includes(post.id));
  return {
    alerts: inOrderOfUrgency(among(top.alerts)),
    pinned: among(top.pinned).find((post) => !category || post.category === category) ?? null,
    featured: among(top.featured),
    items: among(itemIds),
    nextCursor,
  };
}
