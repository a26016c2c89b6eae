import { ENDED_ALERT_LINGERS, type Page, type Post } from "@tribal-news/contract";
import { postVisibleTo, type Reader } from "../audience";
import { pageFrom, readCursor, toPage } from "../db/paging";
import type { Db } from "../db/schema";
import { loadPosts } from "../posts/queries";
import { inOrderOfUrgency, NEVER } from "./state";

/** The alerts above a reader's feed: those in effect, and those that ended in the last day. */
export async function stripAlertIds(db: Db, reader: Reader, now: number): Promise<string[]> {
  const rows = await db
    .selectFrom("posts")
    .select("id")
    .where("alertEndsAt", ">", now - ENDED_ALERT_LINGERS)
    .where("alertEndsAt", "<=", NEVER)
    .where(postVisibleTo(reader, now))
    .orderBy("alertEndsAt", "desc")
    .orderBy("id", "desc")
    .execute();
  return rows.map((row) => row.id);
}

/** Every alert that was sent, those in effect first. */
export async function listSentAlerts(db: Db, cursor: string | undefined): Promise<Page<Post>> {
  const rows = await db
    .selectFrom("posts")
    .select(["id", "alertEndsAt as at"])
    .where("alertEndsAt", "is not", null)
    .$call(pageFrom(readCursor(cursor), ["alertEndsAt", "id"]))
    .$narrowType<{ at: number }>()
    .execute();
  const { items, nextCursor } = toPage(rows, (row) => row);
  const ids = items.map((row) => row.id);
  return { items: inOrderOfUrgency(await loadPosts(db, ids)), nextCursor };
}
