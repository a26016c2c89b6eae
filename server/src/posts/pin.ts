import { sql } from "kysely";
import type { Db, Tx } from "../db/schema";

// A literal, so that both engines can use the index of pinned posts.
const PINNED = sql.lit(1 as const);

/** The one pin. A scheduled pin whose time has come wins even before the job has cleared the old one. */
export async function findPin(db: Db, now: number): Promise<{ id: string; title: string } | null> {
  const pin = await db
    .selectFrom("posts")
    .select(["id", "title"])
    .where("pinned", "=", PINNED)
    .where("status", "=", "published")
    .where("publishAt", "<=", now)
    .orderBy("publishAt", "desc")
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();
  return pin ?? null;
}

/**
 * Unpins every other post that has had its turn, and returns their ids. Drafts and scheduled pins keep
 * waiting for theirs.
 */
export async function displacePins(tx: Tx, newPinId: string): Promise<string[]> {
  const displaced = await tx
    .updateTable("posts")
    .set({ pinned: 0 })
    .where("pinned", "=", PINNED)
    .where("id", "!=", newPinId)
    .where("wentLiveAt", "is not", null)
    .where("dueAt", "is", null)
    .returning("id")
    .execute();
  return displaced.map(({ id }) => id);
}
