import { MINUTE } from "@tribal-news/contract";
import { createSigner, createVerifier } from "fast-jwt";

const LIFETIME = 15 * MINUTE;

export interface AccessTokens {
  issue(userId: string, sessionId: string): string;
  /** The session named by an `Authorization` header, or null if its token is bad or expired. */
  sessionIdIn(authorization: string | undefined): string | null;
}

export function createAccessTokens(key: string): AccessTokens {
  const sign = createSigner({ key, algorithm: "HS256", expiresIn: LIFETIME });
  const verify = createVerifier({
    key,
    algorithms: ["HS256"],
    cache: 10_000,
  });
  return {
    issue: (userId, sessionId) => sign({ sub: userId, sid: sessionId }),
    sessionIdIn(authorization) {
      try {
        return (verify(authorization?.replace(/^Bearer +/i, "") ?? "") as { sid: string }).sid;
      } catch {
        return null;
      }
    },
  };
}
