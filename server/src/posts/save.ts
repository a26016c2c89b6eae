import { type Post, wordsOfPost } from "@tribal-news/contract";
import { isInEffect } from "../alerts/state";
import { audienceKeys, EVERYONE } from "../audience";
import { loadCommunity, touchFeed } from "../community/queries";
import { announce } from "../db/changes";
import type { Tx } from "../db/schema";
import { shelvePost } from "../feed/shelves";
import { indexWords } from "../feed/wordIndex";
import { notifyOfPost, reaimNotificationsOf } from "../notifications/send";
import { displacePins } from "./pin";
import { loadPost, loadStoredPost } from "./queries";
import { isLive, type StoredPost } from "./stored";

export interface Saving {
  now: number;
  /** Absent for a new post. */
  before?: StoredPost;
  notifyAgain?: boolean;
}

const keysSeeing = (post: StoredPost | undefined, now: number): string[] =>
  post && isLive(post.row, now) ? audienceKeys(post.audienceGroupIds) : [];

/** True when an alert in effect is aimed at people whom it was not sent to. */
function alertsMorePeople(before: StoredPost | undefined, post: StoredPost, now: number): boolean {
  const told = keysSeeing(before, now);
  const isWider =
    !told.includes(EVERYONE) && keysSeeing(post, now).some((key) => !told.includes(key));
  return isWider && isInEffect(post.row, now);
}

/** Tells the open apps of all who see the post in any of these states. */
function announcePost(tx: Tx, now: number, post: StoredPost, before?: StoredPost): void {
  const audience = [...new Set([...keysSeeing(before, now), ...keysSeeing(post, now)])];
  if (audience.length === 0) return;
  announce(tx, { type: post.row.kind === "alert" ? "alert" : "post", id: post.row.id, audience });
}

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
  const isFirstNotice = !wasLive && row.notify === 1 && row.notified === 0;
  const notifies = live && (notifyAgain || isFirstNotice || alertsMorePeople(before, changed, now));
  const takesPin = live && row.pinned && !(wasLive && before.row.pinned);
  if (live) row.wentLiveAt ??= now;
  if (notifies) row.notified = 1;

  const stored = { ...changed, row };
  await storePost(tx, stored, !before);
  for (const id of takesPin ? await displacePins(tx, row.id) : []) {
    announcePost(tx, now, await loadStoredPost(tx, id));
  }
  await shelvePost(tx, stored, (await loadCommunity(tx)).zoneRules, now);
  const post = await loadPost(tx, row.id);
  await indexWords(tx, row.id, wordsOfPost(post));
  if (before?.row.notified) await reaimNotificationsOf(tx, post);
  if (notifies) await notifyOfPost(tx, post);

  if (row.status === "published" || before?.row.status === "published") await touchFeed(tx);
  announcePost(tx, now, stored, before);
  return post;
}
