import type { Role } from "@tribal-news/contract";
import type { JsonText, Millis } from "../columns";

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
  };
  groups: { id: string; name: string; description: string };
  memberships: { userId: string; groupId: string };
  sessions: { id: string; userId: string; tokenHash: string; expiresAt: Millis };
  pushTokens: { token: string; userId: string };
  idempotencyKeys: {
    userId: string;
    key: string;
    fingerprint: string;
    reply: JsonText;
    createdAt: Millis;
  };
}
