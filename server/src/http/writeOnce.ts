import { createHash } from "node:crypto";
import { DAY } from "@tribal-news/contract";
import type { FastifyRequest } from "fastify";
import type { Tx } from "../db/schema";
import type { Store } from "../db/store";
import { accountOf } from "./access";
import { conflict, invalid } from "./refusal";

const MAX_KEY_LENGTH = 200;
// As long as a sign-in can lie unused, and so as long as a phone can hold a write to repeat.
const KEY_LIFETIME = 90 * DAY;

/**
 * `store.write` for a POST that stores a record. The `Idempotency-Key` and the reply are saved in the
 * same transaction as the record, so a repeat gets the first reply, even after a crash.
 */
export async function writeOnce<Reply>(
  request: FastifyRequest,
  work: (tx: Tx) => Promise<Reply>,
  content: unknown = request.body,
): Promise<Reply> {
  const { store } = request.server;
  const key = request.headers["idempotency-key"];
  if (typeof key !== "string" || key === "") return store.write(work);
  if (key.length > MAX_KEY_LENGTH) {
    throw invalid({ "Idempotency-Key": `Use at most ${MAX_KEY_LENGTH} characters.` });
  }
  const userId = accountOf(request).id;
  const fingerprint = createHash("sha256")
    .update(JSON.stringify([request.url, content]))
    .digest("base64url");

  return store.write(async (tx) => {
    const earlier = await tx
      .selectFrom("idempotencyKeys")
      .select(["fingerprint", "reply"])
      .where("userId", "=", userId)
      .where("key", "=", key)
      .executeTakeFirst();
    if (earlier?.fingerprint === fingerprint) return JSON.parse(earlier.reply) as Reply;
    if (earlier) {
      throw conflict("key_reused", "An earlier version of this was already sent and saved.");
    }
    const reply = await work(tx);
    await tx
      .insertInto("idempotencyKeys")
      .values({ userId, key, fingerprint, reply: JSON.stringify(reply), createdAt: Date.now() })
      .execute();
    return reply;
  });
}

export async function clearOldKeys(store: Store): Promise<void> {
  await store.write((tx) =>
    tx
      .deleteFrom("idempotencyKeys")
      .where("createdAt", "<", Date.now() - KEY_LIFETIME)
      .execute(),
  );
}
