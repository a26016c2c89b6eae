import { type Post, wordsOfPost } from "@tribal-news/contract";
import { audienceKeys } from "../audience";
import { loadCommunity, touchFeed } from "../community/queries";
import { announce } from "../db/changes";
import type { Tx } from "../db/schema";
import { shelvePost } from "../feed/shelves";
import { indexWords } from "../feed/wordIndex";
import { notifyOfPost, reaimNotificationsOf } from "../notifications/send";
import { displacePins } from "./pin";
import { loadPost } from "./queries";
import { isLive, type StoredPost } from "./stored";

export interface Saving {
  now: number;
  /** Absent for a new post. */
  before?: StoredPost;
  notifyAgain?: boolean;
}

const keysSeeing = (post: StoredPost | undefined, now: number): string[] =>
  post && isLive(post.row, now) ? audienceKeys(post.audienceGroupIds) : [];

async function storePost(tx: Tx, post: StoredPost, isNew: boolean): Promise<void> {
  const { id, ...columns } = post.row;
  if (isNew) {
    await tx.insertInto("posts").values(post.row).execute();
  } else {
    await tx.updateTable("posts").set(columns).where("id", "=", id).execute();
    await tx.deleteFrom("postAudiences").where("postId", "=", id).execute();
  }
  const aims = audienceKeys(post.audienceGroupIds).map((key) => ({ postId: id, audienceKey: key }));
  await tx.insertInto("postAudiences").values(aims).execute();
}

/**
 * The one way that a post is written. Everything that follows from the change (the pin, the lists,
 * search, notifications, live events) is in the same transaction, so each happens exactly once.
 */
export async function savePost(
  tx: Tx,
  changed: StoredPost,
  { now, before, notifyAgain }: Saving,
): Promise<Post> {
  const row = { ...changed.row };
  const live = isLive(row, now);
  // A scheduled post that is still due has reached its time but has not been acted on.
  const wasLive = before && isLive(before.row, now) && before.row.dueAt !== before.row.publishAt;
  const notifies = live && (notifyAgain || (!wasLive && row.notify === 1 && row.notified === 0));
  if (live) row.wentLiveAt ??= now;
  if (notifies) row.notified = 1;

  const stored = { ...changed, row };
  await storePost(tx, stored, !before);
  if (live && row.pinned) await displacePins(tx, row.id);
  await shelvePost(tx, stored, (await loadCommunity(tx)).zoneRules, now);
  const post = await loadPost(tx, row.id);
  await indexWords(tx, row.id, wordsOfPost(post));
  if (before?.row.notified) await reaimNotificationsOf(tx, post);
  if (notifies) await notifyOfPost(tx, post);

  if (row.status === "published" || before?.row.status === "published") await touchFeed(tx);
  const audience = [...new Set([...keysSeeing(before, now), ...keysSeeing(stored, now)])];
  if (audience.length > 0) {
    announce(tx, { type: row.kind === "alert" ? "alert" : "post", id: row.id, audience });
  }
  return post;
}
