import {
  alertAdvice,
  alertStanding,
  type AlertState,
  type InboxItem,
  markedTitle,
  plainText,
  type Post,
  toIso,
} from "@tribal-news/contract";
import { groupIdsOf, type Reader } from "../audience";
import type { Db } from "../db/schema";
import { loadVisiblePosts } from "../posts/queries";

const EXCERPT_LENGTH = 160;

type Words = Pick<InboxItem, "title" | "body" | "alert">;

function alertWords(
  title: string,
  alert: AlertState,
  updateId: string | null,
  latest: boolean,
): Words {
  const text = alert.updates.find(({ id }) => id === updateId)?.text;
  const overtaken = text
    ? `Earlier update: ${text}`
    : "This has been updated. Open it for the latest.";
  const present = [alertAdvice(alert), alert.ending !== "expired" && text];
  return {
    title: alert.ending ? `${alertStanding(alert)}: ${title}` : title,
    body: latest ? present.filter(Boolean).join("\n") : overtaken,
    alert: { severity: alert.severity, inEffect: alert.ending === null, latest },
  };
}

function postWords(post: Post): Words {
  return { title: markedTitle(post), body: plainText(post.body, EXCERPT_LENGTH), alert: null };
}

/**
 * Inbox items, newest first, with no read marks. A post's own are worded from the post as it is now,
 * so that nothing which was edited out, or was meant for an earlier audience, lives on here.
 */
export async function loadInboxItems(
  db: Db,
  reader: Reader,
  entries: { id: string }[],
): Promise<InboxItem[]> {
  const ids = entries.map(({ id }) => id);
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom("notifications")
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom("notifications as sibling")
        .select("sibling.id")
        .whereRef("sibling.targetId", "=", "notifications.targetId")
        .where("sibling.mirrorsPost", "=", 1)
        .orderBy("sibling.sentAt", "desc")
        .limit(1)
        .as("latestId"),
    )
    .where("id", "in", ids)
    .orderBy("sentAt", "desc")
    .execute();
  const aims = await db
    .selectFrom("notificationAudiences")
    .select(["notificationId", "audienceKey"])
    .where("notificationId", "in", ids)
    .execute();
  const postIds = rows.flatMap((row) => (row.mirrorsPost && row.targetId) || []);
  // The audience rule is applied again here, in case a post was changed since its entry was read.
  const posts = await loadVisiblePosts(db, reader, [...new Set(postIds)]);

  return rows.flatMap((row) => {
    const { id, topic, title, body, targetType, targetId, userId } = row;
    const keys = aims.filter((aim) => aim.notificationId === id).map((aim) => aim.audienceKey);
    const audienceGroupIds = userId ? [] : groupIdsOf(keys);
    const post = row.mirrorsPost ? posts.find((each) => each.id === targetId) : undefined;
    if (row.mirrorsPost && !post) return [];
    const words = post?.alert
      ? alertWords(post.title, post.alert, row.alertUpdateId, row.latestId === id)
      : post && postWords(post);
    return {
      id,
      topic: post?.topic ?? topic,
      ...(words ?? { title, body, alert: null }),
      targetType,
      targetId,
      audienceGroupIds,
      userId,
      sentAt: toIso(row.sentAt),
      readAt: null,
      // A notice that leads somewhere may speak of something with a narrower audience than its own.
      restricted: userId !== null || audienceGroupIds.length > 0 || (!post && targetId !== null),
    };
  });
}
