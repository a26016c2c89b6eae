import type { Role } from "@tribal-news/contract";
import type { Generated } from "kysely";
import type { Flag, JsonText, Millis } from "../columns";

export type CodePurpose = "register" | "reset";
export type AttemptKind = "password" | "confirmation" | "code" | "letter";

export interface AccountTables {
  /** Always one row. `timeZone` is null until an administrator confirms one. */
  community: {
    id: number;
    name: string;
    timeZone: string | null;
    phone: string | null;
    logoKey: string | null;
    feedVersion: number;
  };
  /** Verified accounts only. */
  users: {
    id: string;
    name: string;
    email: string;
    passwordHash: string;
    role: Role;
    mutedTopics: JsonText;
    createdAt: Millis;
    /** These three serve the console's list of people. */
    hasGroup: Generated<Flag>;
    sortKey: Generated<string>;
    searchText: Generated<string>;
  };
  groups: { id: string; name: string; description: string; memberCount: Generated<number> };
  memberships: { userId: string; groupId: string };
  sessions: {
    id: string;
    userId: string;
    tokenHash: string;
    previousTokenHash: string | null;
    expiresAt: Millis;
  };
  pushTokens: { token: string; userId: string; sessionId: string };
  /** A registration or a reset that waits for its code. */
  codes: {
    id: string;
    email: string;
    purpose: CodePurpose;
    /** Null for a reset. */
    name: string | null;
    passwordHash: string | null;
    /** Gives the digits only together with the server's secret. */
    seed: string;
    wrongTries: number;
    issuedAt: Millis;
    /** When to try its letter next. Null once the letter has gone. */
    mailAt: Millis | null;
  };
  /** Wrong guesses and letters sent, by address, whether or not the address has an account. */
  attempts: { id: string; kind: AttemptKind; emailHash: string; at: Millis };
  idempotencyKeys: {
    userId: string;
    key: string;
    fingerprint: string;
    reply: JsonText;
    createdAt: Millis;
  };
}
