import { MAX_LIKES, type Page, type Post } from "@tribal-news/contract";
import { type Account, postVisibleTo } from "../audience";
import { after, PAGE_LIMIT, type Position, readCursor, toPage } from "../db/paging";
import type { Db, Tx } from "../db/schema";
import { conflict, notFound } from "../http/refusal";
import { checkPosts, loadVisiblePosts } from "../posts/queries";

/** Newest first. A like of a post that the account cannot see just now is kept but not listed. */
function readLikes(
  db: Db,
  account: Account,
  limit: number,
  position: Position | null = null,
): Promise<Position[]> {
  return db
    .selectFrom("likes")
    .select(["createdAt as at", "postId as id"])
    .where("userId", "=", account.id)
    .where(after(position, ["createdAt", "postId"]))
    .where((eb) =>
      eb
        .selectFrom("posts")
        .select((inner) => postVisibleTo(account)(inner).as("visible"))
        .whereRef("posts.id", "=", "likes.postId")
        .$asScalar(),
    )
    .orderBy("createdAt", "desc")
    .orderBy("postId", "desc")
    .limit(limit)
    .execute();
}

export async function listLikedPosts(
  db: Db,
  account: Account,
  cursor: string | undefined,
): Promise<Page<Post>> {
  const likes = await readLikes(db, account, PAGE_LIMIT, readCursor(cursor));
  const { items, nextCursor } = toPage(likes, (like) => like);
  const ids = items.map((like) => like.id);
  return { items: await loadVisiblePosts(db, account, ids), nextCursor };
}

export async function likedPostIds(db: Db, account: Account): Promise<string[]> {
  return (await readLikes(db, account, MAX_LIKES)).map((like) => like.id);
}

async function checkVisible(db: Db, account: Account, postId: string): Promise<void> {
  const visible = await checkPosts(db, account, [postId]);
  if (visible.ids.length === 0) throw notFound();
}

export async function likePost(tx: Tx, account: Account, postId: string): Promise<void> {
  await checkVisible(tx, account, postId);
  const { count, latest } = await tx
    .selectFrom("likes")
    .select(({ fn }) => [
      fn.countAll<number>().as("count"),
      fn.max<number | null>("createdAt").as("latest"),
    ])
    .where("userId", "=", account.id)
    .where("postId", "!=", postId)
    .executeTakeFirstOrThrow();
  if (count >= MAX_LIKES) {
    const listed = await likedPostIds(tx, account);
    if (listed.length >= MAX_LIKES && !listed.includes(postId)) {
      throw conflict("too_many_likes", `Favourites holds ${MAX_LIKES} posts. Unlike one first.`);
    }
  }
  // Likes replayed from a queue can share a millisecond, and must keep their order.
  const createdAt = Math.max(Date.now(), (latest ?? 0) + 1);
  await tx
    .insertInto("likes")
    .values({ userId: account.id, postId, createdAt })
    .onConflict((duplicate) => duplicate.doNothing())
    .execute();
}

export async function unlikePost(tx: Tx, account: Account, postId: string): Promise<void> {
  const { numDeletedRows } = await tx
    .deleteFrom("likes")
    .where("userId", "=", account.id)
    .where("postId", "=", postId)
    .executeTakeFirst();
  if (numDeletedRows === 0n) await checkVisible(tx, account, postId);
}
