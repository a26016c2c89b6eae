import { type AlertUpdate, plainText, type Post } from "@tribal-news/contract";
import type { Db } from "../db/schema";
import { type AlertWording, alertWordingOf } from "../notifications/wording";

/** An alert's first sending, which has the post's id, or one of its updates. */
export interface AlertMessage extends AlertUpdate, Partial<Omit<AlertWording, "title">> {
  postId: string;
  title: string;
}

/**
 * The messages of each public alert, oldest first. An overtaken one keeps the words that it was sent
 * with, unless it was not public then or the post has been corrected since.
 */
export async function loadAlertMessages(db: Db, posts: Post[]): Promise<AlertMessage[][]> {
  const sent = await db
    .selectFrom("notifications")
    .select(["targetId", "alertUpdateId", "alertWording", "sentAt"])
    .where("targetId", "in", ["", ...posts.map(({ id }) => id)])
    .orderBy("sentAt", "desc")
    .execute();
  const sentById = new Map(
    sent.filter((row) => row.alertWording).map((row) => [row.alertUpdateId ?? row.targetId, row]),
  );

  return posts.map(({ id: postId, title, body, alert, publishAt, editedAt }) => {
    if (!alert || !publishAt) return [];
    const first: AlertUpdate = {
      id: postId,
      createdAt: publishAt,
      text: plainText(body),
      severity: alert.firstSeverity,
      ending: null,
    };
    const wordingThen = (id: string): AlertWording | null => {
      const row = sentById.get(id);
      const isCorrected = row && editedAt !== null && Date.parse(editedAt) >= row.sentAt;
      return row?.alertWording && !isCorrected
        ? (JSON.parse(row.alertWording) as AlertWording)
        : null;
    };
    return [first, ...alert.updates].map((step, index) => ({
      ...step,
      postId,
      title,
      ...(index === alert.updates.length ? alertWordingOf(title, alert) : wordingThen(step.id)),
    }));
  });
}
