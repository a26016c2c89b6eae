import { randomUUID } from "node:crypto";
import {
  BUILT_IN_GROUPS,
  type Role,
  toIso,
  type Topic,
  TOPICS,
  type User,
} from "@tribal-news/contract";
import type { Db, Tx } from "../db/schema";
import { notFound } from "../http/refusal";

export interface NewUser {
  name: string;
  email: string;
  passwordHash: string;
  role?: Role;
  groupIds?: string[];
}

export const isStaffRole = (role: Role): boolean => role === "staff" || role === "admin";

/** Stores a verified account and returns its id. */
export async function createUser(
  tx: Tx,
  { role = "member", groupIds = [], ...person }: NewUser,
): Promise<string> {
  const id = randomUUID();
  await tx
    .insertInto("users")
    .values({ ...person, id, role, mutedTopics: "[]", createdAt: Date.now() })
    .execute();
  for (const groupId of new Set(
    isStaffRole(role) ? [...groupIds, BUILT_IN_GROUPS.staff] : groupIds,
  )) {
    await tx.insertInto("memberships").values({ userId: id, groupId }).execute();
  }
  return id;
}

export async function loadUser(db: Db, id: string): Promise<User> {
  const row = await db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notFound);
  const groups = await db
    .selectFrom("memberships")
    .innerJoin("groups", "groups.id", "memberships.groupId")
    .select(["groups.id", "groups.name"])
    .where("userId", "=", id)
    .orderBy("groups.name")
    .execute();
  const tokens = await db
    .selectFrom("pushTokens")
    .select("token")
    .where("userId", "=", id)
    .execute();
  const muted = JSON.parse(row.mutedTopics) as Topic[];
  return {
    id,
    authSub: id,
    name: row.name,
    email: row.email,
    role: row.role,
    groupIds: groups.map((group) => group.id),
    groupNames: groups.map((group) => group.name),
    pushTokens: tokens.map(({ token }) => token),
    topicPrefs: Object.fromEntries(
      TOPICS.map((topic) => [topic, !muted.includes(topic)]),
    ) as User["topicPrefs"],
    createdAt: toIso(row.createdAt),
  };
}
