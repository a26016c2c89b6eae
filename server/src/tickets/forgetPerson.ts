import type { Tx } from "../db/schema";
import { releaseFiles } from "../media/holds";

export async function forgetPerson(tx: Tx, userId: string): Promise<void> {
  const removed = await tx
    .deleteFrom("tickets")
    .where("userId", "=", userId)
    .returning("id")
    .execute();
  for (const { id } of removed) await releaseFiles(tx, { type: "ticket", id });
}
