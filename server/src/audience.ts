import type { Role } from "@tribal-news/contract";
import { type AliasableExpression, type ExpressionBuilder, sql, type SqlBool } from "kysely";
import type { Db, Tables } from "./db/schema";
import { invalid } from "./http/refusal";

// The one rule of who sees what: a thing has audience keys, a reader has keys, and the reader sees
// the thing when they share one. A key is a group's id, an account's id, or one of the two below.
export const EVERYONE = "public";
export const ANY_ACCOUNT = "accounts";

export interface Account {
  id: string;
  sessionId: string;
  role: Role;
  /** Sorted. */
  groupIds: string[];
}

/** Null is a guest. */
export type Reader = Account | null;

/** An empty list of groups means everyone, or `whenEmpty` for things that need an account. */
export function audienceKeys(groupIds: string[], whenEmpty: string = EVERYONE): string[] {
  return groupIds.length > 0 ? groupIds : [whenEmpty];
}

export function groupIdsOf(keys: string[]): string[] {
  return keys.filter((key) => key !== EVERYONE && key !== ANY_ACCOUNT);
}

/** The keys that can match a post. They hold nothing personal, so readers can share a cached feed. */
export function postKeys(reader: Reader): string[] {
  return [EVERYONE, ...(reader?.groupIds ?? [])];
}

export function readerKeys(reader: Reader): string[] {
  return reader ? [...postKeys(reader), ANY_ACCOUNT, reader.id] : postKeys(reader);
}

/** For `.where()` on a query over `posts`: published, its time has come, and aimed at this reader. */
export function postVisibleTo(
  reader: Reader,
  now: number = Date.now(),
): (eb: ExpressionBuilder<Tables, "posts">) => AliasableExpression<SqlBool> {
  return (eb) =>
    eb.and([
      // Hidden from the planner: SQLite would walk the console's status index, which holds every post.
      eb(sql<string>`posts.status || ''`, "=", "published"),
      eb("posts.publishAt", "<=", now),
      eb.exists(
        eb
          .selectFrom("postAudiences as aim")
          .select("aim.postId")
          .whereRef("aim.postId", "=", "posts.id")
          .where("aim.audienceKey", "in", postKeys(reader)),
      ),
    ]);
}

/** Refuses, under `field`, a list that names a group which does not exist. */
export async function checkGroupsExist(
  db: Db,
  groupIds: string[],
  field: string = "audienceGroupIds",
): Promise<void> {
  if (groupIds.length === 0) return;
  const found = await db.selectFrom("groups").select("id").where("id", "in", groupIds).execute();
  if (found.length < new Set(groupIds).size) {
    throw invalid({ [field]: "One of these groups no longer exists. Choose again." });
  }
}
