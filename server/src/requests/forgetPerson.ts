import type { Tx } from "../db/schema";
import { releaseFiles } from "../media/holds";

/** Pending requests go. Answered ones stay, with the name as answered. */
export async function forgetPerson(tx: Tx, userId: string): Promise<void> {
  const removed = await tx
    .deleteFrom("documentRequests")
    .where("recipientUserId", "=", userId)
    .where("status", "=", "pending")
    .returning("id")
    .execute();
  for (const { id } of removed) await releaseFiles(tx, { type: "request", id });
}
