import { randomUUID } from "node:crypto";
import type { Post, TargetType, Topic } from "@tribal-news/contract";
import type { Insertable } from "kysely";
import { ANY_ACCOUNT, audienceKeys, EVERYONE } from "../audience";
import { touchFeed } from "../community/queries";
import { announce } from "../db/changes";
import type { Tables, Tx } from "../db/schema";
import { queueAlertMail } from "../mail/mailings";
import { alertWordingOf } from "./wording";

interface Target {
  type: TargetType;
  id: string;
}

export interface Notice {
  topic: Topic;
  title: string;
  body: string;
  target?: Target;
  /** No groups means every account. */
  to: { groupIds: string[] } | { userId: string };
}

type NewRow = Omit<Insertable<Tables["notifications"]>, "id" | "sentAt">;

async function store(tx: Tx, row: NewRow, keys: string[]): Promise<string> {
  const id = randomUUID();
  const { newest } = await tx
    .selectFrom("notifications")
    .select((eb) => eb.fn.max<number | null>("sentAt").as("newest"))
    .executeTakeFirstOrThrow();
  // Never behind an earlier item, even by another server's clock, or "read up to here" would hide it.
  const sentAt = Math.max(Date.now(), (newest ?? 0) + 1);
  await tx
    .insertInto("notifications")
    .values({ ...row, id, sentAt })
    .execute();
  await tx
    .insertInto("notificationAudiences")
    .values(keys.map((audienceKey) => ({ notificationId: id, audienceKey, sentAt })))
    .execute();
  return id;
}

/** Puts one item in the Inbox of everyone that it is for, and returns its id. */
export async function sendNotification(
  tx: Tx,
  { topic, title, body, target, to }: Notice,
): Promise<string> {
  const userId = "userId" in to ? to.userId : null;
  const audience = "userId" in to ? [to.userId] : audienceKeys(to.groupIds, ANY_ACCOUNT);
  const id = await store(
    tx,
    { topic, title, body, userId, mirrorsPost: 0, targetType: target?.type, targetId: target?.id },
    audience,
  );
  // The part of the Inbox that readers share is cached as the feed is.
  if (!userId) await touchFeed(tx);
  // Some of the audience may be outside the target's, and so may not learn that this item exists.
  announce(tx, { type: "notification", id: target && !userId ? null : id, audience });
  return id;
}

/** Guests have no Inbox but for public alerts. */
const inboxKeysOf = (post: Post): string[] =>
  audienceKeys(post.audienceGroupIds, post.alert ? EVERYONE : ANY_ACCOUNT);

/** Tells a post's audience that it went live or changed. For an alert, it also queues the e-mail. */
export async function notifyOfPost(tx: Tx, post: Post): Promise<void> {
  const { alert } = post;
  const audience = inboxKeysOf(post);
  const isPublicAlert = alert && audience.includes(EVERYONE);
  const id = await store(
    tx,
    {
      topic: post.topic,
      mirrorsPost: 1,
      title: "",
      body: "",
      targetType: "post",
      targetId: post.id,
      alertUpdateId: alert?.updates.at(-1)?.id,
      alertWording: isPublicAlert ? JSON.stringify(alertWordingOf(post.title, alert)) : null,
    },
    audience,
  );
  if (alert) await queueAlertMail(tx, post.id, alert.severity);
  announce(tx, { type: "notification", id, audience });
}

/** Call after a post is edited: its notifications move to its present audience. */
export async function reaimNotificationsOf(tx: Tx, post: Post): Promise<void> {
  const own = tx
    .selectFrom("notifications")
    .where("targetId", "=", post.id)
    .where("mirrorsPost", "=", 1);
  await tx
    .deleteFrom("notificationAudiences")
    .where("notificationId", "in", own.select("id"))
    .execute();
  if (post.status !== "published") return;
  for (const key of inboxKeysOf(post)) {
    await tx
      .insertInto("notificationAudiences")
      .columns(["notificationId", "sentAt", "audienceKey"])
      .expression(own.select((eb) => ["id", "sentAt", eb.val(key).as("audienceKey")]))
      .execute();
  }
}
