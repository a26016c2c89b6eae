import { createHmac, timingSafeEqual } from "node:crypto";
import type { Session, Setup } from "@tribal-news/contract";
import type { FastifyInstance } from "fastify";
import { saveNation } from "../community/nation";
import type { Db } from "../db/schema";
import { conflict, Refusal } from "../http/refusal";
import { administratorExists } from "../people/access";
import { appointAdministrator } from "./administrator";
import { hashPassword } from "./passwords";
import { openSession } from "./sessions";

// The same on every server and after a restart. It works once, because the last administrator stays.
const setupToken = (secret: string): Buffer =>
  createHmac("sha256", secret).update("setup").digest();

/** The link that makes the first administrator, or null once there is one. */
export async function setupLink(app: FastifyInstance): Promise<string | null> {
  if (await administratorExists(app.store.db)) return null;
  return `${app.publicUrl()}/app/setup?token=${setupToken(app.secret).toString("hex")}`;
}

async function checkNotSetUp(db: Db): Promise<void> {
  if (await administratorExists(db)) {
    throw conflict("already_set_up", "This app is already set up. Sign in instead.");
  }
}

export async function completeSetup(
  { store, secret, accessTokens }: FastifyInstance,
  { token, administrator, ...nation }: Setup,
): Promise<Session> {
  await checkNotSetUp(store.db);
  const [given, expected] = [Buffer.from(token, "hex"), setupToken(secret)];
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
    const message = "This set-up link is not right. Open the whole link that the server printed.";
    throw new Refusal(403, "wrong_link", message);
  }
  const passwordHash = await hashPassword(administrator.password);
  return store.write(async (tx) => {
    await checkNotSetUp(tx);
    await saveNation(tx, nation);
    const userId = await appointAdministrator(tx, { ...administrator, passwordHash });
    return openSession(tx, accessTokens, userId);
  });
}
