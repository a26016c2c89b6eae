import type { NoticeInput, TargetType } from "@tribal-news/contract";
import { checkGroupsExist } from "../audience";
import type { Tx } from "../db/schema";
import { invalid } from "../http/refusal";
import { sendNotification } from "./send";

const TARGET_TABLES = {
  post: "posts",
  form: "forms",
  request: "documentRequests",
  ticket: "tickets",
} as const satisfies Record<TargetType, string>;

async function exists(
  tx: Tx,
  table: "users" | (typeof TARGET_TABLES)[TargetType],
  id: string,
): Promise<boolean> {
  return !!(await tx.selectFrom(table).select("id").where("id", "=", id).executeTakeFirst());
}

/** Sends what an administrator wrote in the console, and returns the notification's id. */
export async function sendNotice(tx: Tx, notice: NoticeInput): Promise<string> {
  const { topic, title, body, audienceGroupIds: groupIds, userId, targetType, targetId } = notice;
  await checkGroupsExist(tx, groupIds);
  if (userId && !(await exists(tx, "users", userId))) {
    throw invalid({ userId: "This person no longer has an account. Choose again." });
  }
  const target = targetType && targetId ? { type: targetType, id: targetId } : undefined;
  if (target && !(await exists(tx, TARGET_TABLES[target.type], target.id))) {
    throw invalid({ targetId: `There is no such ${target.type}. Choose again.` });
  }
  const to = userId ? { userId } : { groupIds };
  return sendNotification(tx, { topic, title, body, target, to });
}
