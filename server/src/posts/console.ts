import type { ConsolePostsQuery, Page, Post, Reach } from "@tribal-news/contract";
import { checkGroupsExist } from "../audience";
import { pageFrom, readCursor, toPage } from "../db/paging";
import type { Db } from "../db/schema";
import { findPin } from "./pin";
import { loadPosts } from "./queries";

/** Every post, whoever it is for: newest first, but scheduled ones on their own soonest first. */
export async function listConsolePosts(
  db: Db,
  { status, kind, cursor }: ConsolePostsQuery,
): Promise<Page<Post>> {
  const order = status === "scheduled" ? "asc" : "desc";
  let query = db.selectFrom("posts").select(["id", "listedAt as at"]);
  if (kind) query = query.where("kind", "=", kind);
  if (status) query = query.where("status", "=", status === "scheduled" ? "published" : status);
  if (status === "scheduled") query = query.where("listedAt", ">", Date.now());
  // A cursor is already past the scheduled posts, and a second bound would mislead the planner.
  if (status === "published" && !cursor) query = query.where("listedAt", "<=", Date.now());
  const rows = await query.$call(pageFrom(readCursor(cursor), ["listedAt", "id"], order)).execute();
  const { items, nextCursor } = toPage(rows, (row) => row);
  const ids = items.map((row) => row.id);
  return { items: await loadPosts(db, ids), nextCursor };
}

/** What the editor says before publishing: how many accounts a post reaches, and the pin now up. */
export async function measureReach(db: Db, groupIds: string[]): Promise<Reach> {
  await checkGroupsExist(db, groupIds);
  const everyone = await db
    .selectFrom("users")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  const reached =
    groupIds.length === 0
      ? everyone
      : await db
          .selectFrom("memberships")
          .select((eb) => eb.fn.count<number>("userId").distinct().as("count"))
          .where("groupId", "in", groupIds)
          .executeTakeFirstOrThrow();
  return {
    accounts: reached.count,
    accountsLeftOut: everyone.count - reached.count,
    currentPin: await findPin(db, Date.now()),
  };
}
