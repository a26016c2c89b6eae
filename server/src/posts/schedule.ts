import type { Db, Tx } from "../db/schema";
import type { Store } from "../db/store";
import { loadStoredPost } from "./queries";
import { savePost } from "./save";

function duePosts(db: Db, now: number): Promise<{ id: string }[]> {
  return db
    .selectFrom("posts")
    .select("id")
    .where("dueAt", "<=", now)
    .orderBy("dueAt")
    .orderBy("id")
    .execute();
}

/**
 * Acts, in order, on scheduled posts whose time has come and on alerts that have expired. Edits call
 * this first, so that they build on what readers already see.
 */
export async function catchUp(tx: Tx, now: number): Promise<void> {
  for (const { id } of await duePosts(tx, now)) {
    const before = await loadStoredPost(tx, id);
    await savePost(tx, { ...before, row: { ...before.row, dueAt: null } }, { before, now });
  }
}

/** Looks before it writes, since almost always nothing is due. */
export async function runSchedule(store: Store): Promise<void> {
  const due = await duePosts(store.db, Date.now());
  if (due.length > 0) await store.write((tx) => catchUp(tx, Date.now()));
}
