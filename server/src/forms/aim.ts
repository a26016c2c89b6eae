import type { Db } from "../db/schema";

export async function isFormAimedAt(db: Db, groupId: string): Promise<boolean> {
  const aimed = await db
    .selectFrom("formAudiences")
    .select("formId")
    .where("audienceKey", "=", groupId)
    .limit(1)
    .executeTakeFirst();
  return aimed !== undefined;
}
