import { MINUTE, SECOND } from "@tribal-news/contract";
import { createSigner, createVerifier } from "fast-jwt";
import { LRUCache } from "lru-cache";

const LIFETIME = 15 * MINUTE;

interface Claims {
  sid: string;
  exp: number;
}

export interface AccessTokens {
  issue(userId: string, sessionId: string): string;
  /** The session named by an `Authorization` header, or null if its token is bad or expired. */
  sessionIdIn(authorization: string | undefined): string | null;
}

export function createAccessTokens(key: string): AccessTokens {
  const sign = createSigner({ key, algorithm: "HS256", expiresIn: LIFETIME });
  const verify = createVerifier({ key, algorithms: ["HS256"] });
  // The verifier's own cache hashes the token on every call, at a tenth of a feed page's cost.
  const verified = new LRUCache<string, Claims>({
    max: 10_000,
    memoMethod: (token) => verify(token) as Claims,
  });
  return {
    issue: (userId, sessionId) => sign({ sub: userId, sid: sessionId }),
    sessionIdIn(authorization = "") {
      try {
        const { sid, exp } = verified.memo(authorization.replace(/^Bearer +/i, ""));
        return Date.now() < exp * SECOND ? sid : null;
      } catch {
        return null;
      }
    },
  };
}
