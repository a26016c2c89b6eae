import { randomUUID } from "node:crypto";
import {
  groupsAfterRoleChange,
  type ProfileChange,
  type Role,
  searchWords,
  toIso,
  type Topic,
  TOPICS,
  type User,
} from "@tribal-news/contract";
import type { Selectable } from "kysely";
import { announce } from "../db/changes";
import type { Db, Tables, Tx } from "../db/schema";
import { notFound } from "../http/refusal";
import { setGroups } from "../people/memberships";

export type UserRow = Selectable<Tables["users"]>;

export interface NewUser {
  name: string;
  email: string;
  passwordHash: string;
  role?: Role;
  groupIds?: string[];
}

const SORTED_NAME_BYTES = 40;

/** The name with what the console sorts and searches by. The sort key is hex, to serve as a cursor. */
export function nameColumns(
  id: string,
  name: string,
  email: string,
): Pick<UserRow, "name" | "sortKey" | "searchText"> {
  const plainName = searchWords(name).join(" ");
  return {
    name,
    sortKey: `${Buffer.from(plainName).toString("hex", 0, SORTED_NAME_BYTES)}-${id}`,
    searchText: [plainName, ...searchWords(email)].join(" "),
  };
}

/** Stores a verified account and returns its id. */
export async function createUser(
  tx: Tx,
  { name, email, passwordHash, role = "member", groupIds = [] }: NewUser,
): Promise<string> {
  const id = randomUUID();
  await tx
    .insertInto("users")
    .values({
      ...nameColumns(id, name, email),
      id,
      email,
      passwordHash,
      role,
      mutedTopics: "[]",
      createdAt: Date.now(),
    })
    .execute();
  await setGroups(tx, id, groupsAfterRoleChange(groupIds, "member", role));
  return id;
}

export function findUserByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  return db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();
}

export function loadUserRow(db: Db, id: string): Promise<UserRow> {
  return db.selectFrom("users").selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound);
}

export async function toUsers(db: Db, rows: UserRow[]): Promise<User[]> {
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.id);
  const memberships = await db
    .selectFrom("memberships")
    .innerJoin("groups", "groups.id", "memberships.groupId")
    .select(["userId", "groups.id", "groups.name"])
    .where("userId", "in", ids)
    .orderBy("groups.name")
    .execute();
  const tokens = await db
    .selectFrom("pushTokens")
    .select(["userId", "token"])
    .where("userId", "in", ids)
    .execute();
  return rows.map(({ id, name, email, role, mutedTopics, createdAt }) => {
    const groups = memberships.filter(({ userId }) => userId === id);
    const muted = JSON.parse(mutedTopics) as Topic[];
    return {
      id,
      authSub: id,
      name,
      email,
      role,
      groupIds: groups.map((group) => group.id),
      groupNames: groups.map((group) => group.name),
      pushTokens: tokens.filter(({ userId }) => userId === id).map(({ token }) => token),
      topicPrefs: Object.fromEntries(
        TOPICS.map((topic) => [topic, !muted.includes(topic)]),
      ) as User["topicPrefs"],
      createdAt: toIso(createdAt),
    };
  });
}

export async function loadUser(db: Db, id: string): Promise<User> {
  const [user] = await toUsers(db, [await loadUserRow(db, id)]);
  return user as User;
}

export async function changeProfile(tx: Tx, id: string, change: ProfileChange): Promise<User> {
  const user = await loadUser(tx, id);
  const prefs = { ...user.topicPrefs, ...change.topicPrefs, emergency: true };
  await tx
    .updateTable("users")
    .set({
      ...nameColumns(id, change.name ?? user.name, user.email),
      mutedTopics: JSON.stringify(TOPICS.filter((topic) => !prefs[topic])),
    })
    .where("id", "=", id)
    .execute();
  return loadUser(tx, id);
}

/** Makes the person's open apps, and their live streams, check again what they may see. */
export function announceAccount(tx: Tx, userId: string): void {
  announce(tx, { type: "account", id: userId, audience: [userId] });
}
