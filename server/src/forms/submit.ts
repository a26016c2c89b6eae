import { randomUUID } from "node:crypto";
import {
  attachmentsIn,
  checkAnswers,
  type Form,
  MAX_SUBMISSION_VERSIONS,
  type SubmitInput,
} from "@tribal-news/contract";
import { roleHolders } from "../accounts/roleHolders";
import type { Account } from "../audience";
import { announce } from "../db/changes";
import type { Tx } from "../db/schema";
import { conflict, invalid, notFound } from "../http/refusal";
import { type Holder, holdFiles } from "../media/holds";
import { clearDraft } from "./drafts";

async function recordChange(
  tx: Tx,
  { formId, userId }: { formId: string; userId: string | null },
  moreToReview: number,
): Promise<void> {
  await tx
    .updateTable("forms")
    .set((eb) => ({ unreviewed: eb("unreviewed", "+", moreToReview) }))
    .where("id", "=", formId)
    .execute();
  const audience = await roleHolders(tx, ["admin"]);
  announce(tx, { type: "form", id: formId, audience: userId ? [...audience, userId] : audience });
}

async function holdSignature(tx: Tx, account: Account, holder: Holder, key: string): Promise<void> {
  const usedBefore = await tx
    .selectFrom("mediaHolds")
    .select("mediaKey")
    .where("mediaKey", "=", key)
    .where("holderType", "=", holder.type)
    .where("holderId", "=", holder.id)
    .executeTakeFirst();
  if (usedBefore) throw invalid({ signatureKey: "Each version needs a new signature." });
  await holdFiles(tx, account, holder, [{ key, field: "signatureKey", accepts: ["image/png"] }]);
}

/** Stores the next version of the person's one submission to this form, and returns its id. */
export async function submitForm(
  tx: Tx,
  account: Account,
  form: Form,
  { answers: given, signatureKey }: SubmitInput,
): Promise<string> {
  const { answers, problems } = checkAnswers(form.fields, given);
  const unsigned = form.requiresSignature && !signatureKey;
  if (unsigned) problems.signatureKey = "Sign the form before you submit it.";
  if (Object.keys(problems).length > 0) throw invalid(problems);

  const owner = { formId: form.id, userId: account.id };
  const earlier = await tx
    .selectFrom("submissions")
    .select(["id", "version", "status"])
    .where((eb) => eb.and(owner))
    .executeTakeFirst();
  const id = earlier?.id ?? randomUUID();
  const version = (earlier?.version ?? 0) + 1;
  if (version > MAX_SUBMISSION_VERSIONS) {
    throw conflict(
      "too_many_versions",
      `A form can be sent ${MAX_SUBMISSION_VERSIONS} times. Ask the band office to change it.`,
    );
  }

  const holder: Holder = { type: "submission", id, ownerId: account.id };
  await holdFiles(tx, account, holder, attachmentsIn(form.fields, answers));
  if (signatureKey) await holdSignature(tx, account, holder, signatureKey);

  const submittedAt = Date.now();
  const columns = { version, submittedAt, updatedAt: submittedAt };
  await tx
    .insertInto("submissions")
    .values({ ...owner, ...columns, id, status: "submitted" })
    .onConflict((clash) => clash.column("id").doUpdateSet({ ...columns, status: "resubmitted" }))
    .execute();
  await tx
    .insertInto("submissionVersions")
    .values({
      submissionId: id,
      version,
      fields: JSON.stringify(form.fields),
      answers: JSON.stringify(answers),
      signatureKey,
      submittedAt,
    })
    .execute();
  await clearDraft(tx, account.id, form.id);
  await recordChange(tx, owner, !earlier || earlier.status === "reviewed" ? 1 : 0);
  return id;
}

export async function markReviewed(tx: Tx, id: string, versionRead?: number): Promise<void> {
  const submission = await tx
    .selectFrom("submissions")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notFound);
  if (versionRead !== undefined && versionRead !== submission.version) {
    throw conflict("resubmitted", "A newer version has arrived. Read it before marking it.");
  }
  if (submission.status === "reviewed") return;
  await tx
    .updateTable("submissions")
    .set({ status: "reviewed", updatedAt: Date.now() })
    .where("id", "=", id)
    .execute();
  await recordChange(tx, submission, -1);
}
