import type { Tx } from "../db/schema";
import { releaseFiles } from "../media/holds";

/** Deleting the user row then takes their drafts and unlinks their submissions. */
export async function forgetPerson(tx: Tx, userId: string): Promise<void> {
  const drafts = await tx.selectFrom("drafts").select("id").where("userId", "=", userId).execute();
  for (const { id } of drafts) await releaseFiles(tx, { type: "draft", id });

  const submitted = tx.selectFrom("submissions").select("id").where("userId", "=", userId);
  const signatures = tx
    .selectFrom("submissionVersions")
    .select("signatureKey")
    .where("submissionId", "in", submitted);
  await tx.deleteFrom("mediaHolds").where("mediaKey", "in", signatures).execute();
  await tx
    .updateTable("submissionVersions")
    .set({ signatureKey: null })
    .where("submissionId", "in", submitted)
    .execute();
}
