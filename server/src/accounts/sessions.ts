import { createHash, createHmac, randomBytes, randomUUID } from "node:crypto";
import { DAY, type Session } from "@tribal-news/contract";
import type { FastifyInstance } from "fastify";
import type { Selectable } from "kysely";
import type { Db, Tables, Tx } from "../db/schema";
import { notSignedIn } from "../http/refusal";
import type { AccessTokens } from "./accessTokens";
import { announceAccount, loadUser } from "./users";

const REFRESH_LIFETIME = 90 * DAY;

const hashToken = (token: string): string => createHash("sha256").update(token).digest("base64url");

export async function openSession(tx: Tx, tokens: AccessTokens, userId: string): Promise<Session> {
  const id = randomUUID();
  const refreshToken = randomBytes(32).toString("base64url");
  await tx
    .insertInto("sessions")
    .values({
      id,
      userId,
      tokenHash: hashToken(refreshToken),
      expiresAt: Date.now() + REFRESH_LIFETIME,
    })
    .execute();
  return { accessToken: tokens.issue(userId, id), refreshToken, user: await loadUser(tx, userId) };
}

function findSession(
  db: Db,
  refreshToken: string,
): Promise<Selectable<Tables["sessions"]> | undefined> {
  const hash = hashToken(refreshToken);
  return db
    .selectFrom("sessions")
    .selectAll()
    .where((eb) => eb.or([eb("tokenHash", "=", hash), eb("previousTokenHash", "=", hash)]))
    .where("expiresAt", ">", Date.now())
    .executeTakeFirst();
}

/**
 * Trades a refresh token for its successor. The old one works until the successor is used, and always
 * gives the same successor, so a lost reply or a second tab signs no one out.
 */
export function renewSession(
  { store, secret, accessTokens }: FastifyInstance,
  presented: string,
): Promise<Session> {
  const refreshToken = createHmac("sha256", secret)
    .update(`refresh:${presented}`)
    .digest("base64url");
  return store.write(async (tx) => {
    const session = await findSession(tx, presented);
    if (!session) throw notSignedIn("Your sign-in has ended. Please sign in again.");
    await tx
      .updateTable("sessions")
      .set({
        tokenHash: hashToken(refreshToken),
        previousTokenHash: hashToken(presented),
        expiresAt: Date.now() + REFRESH_LIFETIME,
      })
      .where("id", "=", session.id)
      .execute();
    const accessToken = accessTokens.issue(session.userId, session.id);
    return { accessToken, refreshToken, user: await loadUser(tx, session.userId) };
  });
}

export async function endSession(tx: Tx, refreshToken: string): Promise<void> {
  const session = await findSession(tx, refreshToken);
  if (!session) return;
  await tx.deleteFrom("sessions").where("id", "=", session.id).execute();
  announceAccount(tx, session.userId);
}

export async function endEverySession(tx: Tx, userId: string): Promise<void> {
  await tx.deleteFrom("sessions").where("userId", "=", userId).execute();
  announceAccount(tx, userId);
}

export async function clearExpiredSessions(tx: Tx): Promise<void> {
  await tx.deleteFrom("sessions").where("expiresAt", "<=", Date.now()).execute();
}
