import type { Post } from "@tribal-news/contract";
import { stripAlertIds } from "../alerts/queries";
import { inOrderOfUrgency } from "../alerts/state";
import { postVisibleTo } from "../audience";
import type { Db } from "../db/schema";
import { readShelf } from "../feed/shelfReading";
import { loadVisiblePosts } from "../posts/queries";

// Every query here is made as a guest's, whoever asks.
const GUEST = null;
const ALERTS_LISTED = 50;
const UPCOMING_EVENTS_LISTED = 200;
const RECENT_EVENTS_LISTED = 50;

export async function loadStripAlerts(db: Db): Promise<Post[]> {
  const ids = await stripAlertIds(db, GUEST, Date.now());
  return inOrderOfUrgency(await loadVisiblePosts(db, GUEST, ids));
}

/** Those in effect, then the ones that ended last. */
export async function loadListedAlerts(db: Db): Promise<Post[]> {
  const rows = await db
    .selectFrom("posts")
    .select("id")
    .where("alertEndsAt", "is not", null)
    .where(postVisibleTo(GUEST))
    .orderBy("alertEndsAt", "desc")
    .limit(ALERTS_LISTED)
    .execute();
  return loadVisiblePosts(
    db,
    GUEST,
    rows.map(({ id }) => id),
  );
}

/** The next events, and the last ones posted, so that a calendar does not lose each as it ends. */
export async function loadListedEvents(db: Db): Promise<Post[]> {
  const asGuest = { reader: GUEST, now: Date.now(), position: null };
  const places = [
    ...(await readShelf(db, { ...asGuest, shelf: "upcoming", limit: UPCOMING_EVENTS_LISTED })),
    ...(await readShelf(db, { ...asGuest, shelf: "event", limit: RECENT_EVENTS_LISTED })),
  ];
  return loadVisiblePosts(db, GUEST, [...new Set(places.map(({ id }) => id))]);
}
