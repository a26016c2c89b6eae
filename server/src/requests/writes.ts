import { randomUUID } from "node:crypto";
import { DOCUMENT_TYPES, type RequestAnswer, type RequestInput } from "@tribal-news/contract";
import { roleHolders } from "../accounts/roleHolders";
import type { Account } from "../audience";
import { announce } from "../db/changes";
import { toFlag } from "../db/columns";
import type { Tx } from "../db/schema";
import { conflict, invalid } from "../http/refusal";
import { holdFiles } from "../media/holds";
import { sendNotification } from "../notifications/send";
import { loadReceivedRequest } from "./queries";

// No name goes in a notification: it would outlive the account that it names.
const ANSWER_TITLES: Record<RequestAnswer["status"], string> = {
  authorized: "A document was authorized",
  rejected: "A document was rejected",
  corrected: "A document needs a correction",
};

export async function sendRequest(tx: Tx, sender: Account, input: RequestInput): Promise<string> {
  const { title, documentKey, recipientUserId, internal } = input;
  const recipient = await tx
    .selectFrom("users")
    .select("role")
    .where("id", "=", recipientUserId)
    .executeTakeFirst();
  if (!recipient) throw invalid({ recipientUserId: "This person no longer has an account." });
  if (internal && (recipient.role !== "admin" || recipientUserId === sender.id)) {
    throw invalid({ recipientUserId: "An internal request goes to another administrator." });
  }

  const id = randomUUID();
  // An internal document has no owner, so it opens only while its reader is an administrator.
  const ownerId = internal ? undefined : recipientUserId;
  await holdFiles(tx, sender, { type: "request", id, ownerId }, [
    { key: documentKey, field: "documentKey", accepts: DOCUMENT_TYPES },
  ]);
  await tx
    .insertInto("documentRequests")
    .values({
      ...input,
      id,
      internal: toFlag(internal),
      senderId: sender.id,
      status: "pending",
      createdAt: Date.now(),
    })
    .execute();
  await sendNotification(tx, {
    topic: "general",
    title: "A document needs your answer",
    body: title,
    target: { type: "request", id },
    to: { userId: recipientUserId },
  });
  const administrators = await roleHolders(tx, ["admin"]);
  announce(tx, { type: "request", id, audience: [recipientUserId, ...administrators] });
  return id;
}

export async function answerRequest(
  tx: Tx,
  account: Account,
  id: string,
  { status, reason, correctionText }: RequestAnswer,
): Promise<string> {
  const request = await loadReceivedRequest(tx, account, id);
  if (request.status !== "pending") {
    throw conflict("already_answered", "This was already answered, and an answer is final.");
  }
  await tx
    .updateTable("documentRequests")
    .set({
      status,
      reason: status === "rejected" ? reason : null,
      correctionText: status === "corrected" ? correctionText : null,
      answeredAs: request.recipientName,
      respondedAt: Date.now(),
    })
    .where("id", "=", id)
    .execute();

  const administrators = await roleHolders(tx, ["admin"]);
  if (request.senderId && administrators.includes(request.senderId)) {
    await sendNotification(tx, {
      topic: "general",
      title: ANSWER_TITLES[status],
      body: request.title,
      target: { type: "request", id },
      to: { userId: request.senderId },
    });
  }
  announce(tx, { type: "request", id, audience: [account.id, ...administrators] });
  return id;
}
