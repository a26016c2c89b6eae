import type { Db } from "../db/schema";

export async function isNoticeAimedAt(db: Db, groupId: string): Promise<boolean> {
  const aimed = await db
    .selectFrom("notificationAudiences")
    .select("notificationId")
    .where("audienceKey", "=", groupId)
    .limit(1)
    .executeTakeFirst();
  return aimed !== undefined;
}
