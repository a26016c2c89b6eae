import { type Category, endOfDay, eventSpan, type Zone } from "@tribal-news/contract";
import { NEVER } from "../alerts/state";
import { audienceKeys } from "../audience";
import type { Tx } from "../db/schema";
import type { Store } from "../db/store";
import type { PostRow, ShelfEntry } from "../db/tables/posts";
import type { StoredPost } from "../posts/stored";

// A shelf is one list that the feed can show. A published post has an entry on each of its shelves
// for each of its audience keys, so a page is a short read of an index, however few posts a reader sees.
type Chip = Category | "all";
export type Shelf = Chip | `featured ${Chip}` | "upcoming" | "open";

interface Place {
  shelf: Shelf;
  at: number;
  leavesAt: number | null;
}

function placeInView(row: PostRow, publishAt: number, zone: Zone): Place | null {
  const { eventStart, eventEnd, jobClosesAt } = row;
  if (eventStart !== null) {
    const { start, end } = eventSpan({ eventStart, eventEnd, allDay: row.allDay === 1 }, zone);
    return { shelf: "upcoming", at: start, leavesAt: end };
  }
  if (row.category !== "job") return null;
  // Jobs with no closing date come last, newest first.
  if (jobClosesAt === null) return { shelf: "open", at: NEVER - publishAt, leavesAt: null };
  return { shelf: "open", at: Date.parse(jobClosesAt), leavesAt: endOfDay(jobClosesAt, zone) };
}

export function shelfEntriesOf(post: StoredPost, zone: Zone, now: number): ShelfEntry[] {
  const { id: postId, status, publishAt, category, featured } = post.row;
  if (status !== "published" || publishAt === null) return [];
  const shelves: Shelf[] = ["all", category];
  if (featured) shelves.push("featured all", `featured ${category}`);
  const places = shelves.map((shelf): Place => ({ shelf, at: publishAt, leavesAt: null }));
  const inView = placeInView(post.row, publishAt, zone);
  if (inView && (inView.leavesAt ?? NEVER) > now) places.push(inView);
  return audienceKeys(post.audienceGroupIds).flatMap((audienceKey) =>
    places.map((place) => ({ ...place, postId, audienceKey, publishAt })),
  );
}

export async function shelvePost(tx: Tx, post: StoredPost, zone: Zone, now: number): Promise<void> {
  await tx.deleteFrom("shelfEntries").where("postId", "=", post.row.id).execute();
  const entries = shelfEntriesOf(post, zone, now);
  if (entries.length > 0) await tx.insertInto("shelfEntries").values(entries).execute();
}

/** Readers skip what is over anyway; clearing it keeps Upcoming and Open from growing slower. */
export async function clearPastEntries(store: Store): Promise<void> {
  await store.write((tx) =>
    tx.deleteFrom("shelfEntries").where("leavesAt", "<=", Date.now()).execute(),
  );
}
