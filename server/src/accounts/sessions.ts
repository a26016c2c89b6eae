import { createHash, randomBytes, randomUUID } from "node:crypto";
import { DAY, type Session } from "@tribal-news/contract";
import type { Tx } from "../db/schema";
import type { AccessTokens } from "./accessTokens";
import { loadUser } from "./users";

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
