import { type Role, UNREAD_WINDOW } from "@tribal-news/contract";
import { type SelectQueryBuilder, sql } from "kysely";
import { type Account, type Reader, readerKeys } from "../audience";
import { reusableQuery } from "../db/reusableQuery";
import type { Db, Tables } from "../db/schema";
import { PERSONAL_TARGETS, targetVisibleTo } from "./visibility";

export interface Entry {
  id: string;
  sentAt: number;
}

/** Between two instants, neither included. */
export type Span = { after: number; before: number };

type Entries = SelectQueryBuilder<Tables, never, Entry>;

/** The newest under one audience key that the reader may see: a short run of the index. */
function runOf(db: Db, key: string, reader: Reader, span: Span, now: number): Entries {
  const isVisible = db
    .selectFrom("notifications")
    .select("notifications.id")
    .where("notifications.id", "=", sql.ref<string>("aimed.notificationId"))
    .where(targetVisibleTo(reader, now));
  const run = db
    .selectFrom("notificationAudiences as aimed")
    .select(["aimed.notificationId as id", "aimed.sentAt"])
    .where("aimed.audienceKey", "=", key)
    .where("aimed.sentAt", ">", span.after)
    .where("aimed.sentAt", "<", span.before)
    .where(isVisible, "is not", null)
    .orderBy("aimed.sentAt", "desc")
    .limit(UNREAD_WINDOW);
  return db.selectFrom(run.as("run")).selectAll() as Entries;
}

function visibleEntries(
  db: Db,
  reader: Reader,
  now: number,
): SelectQueryBuilder<Tables, "notifications", Entry> {
  const aim = db
    .selectFrom("notificationAudiences")
    .select("audienceKey")
    .where("notificationId", "=", sql.ref<string>("notifications.id"))
    .where("audienceKey", "in", readerKeys(reader))
    .limit(1);
  return db
    .selectFrom("notifications")
    .select(["notifications.id", "notifications.sentAt"])
    .where(aim, "is not", null)
    .where(targetVisibleTo(reader, now));
}

export function findEntry(db: Db, reader: Reader, id: string): Promise<Entry | undefined> {
  return visibleEntries(db, reader, Date.now())
    .where("notifications.id", "=", id)
    .executeTakeFirst();
}

/** The reader with nothing personal left: what this one sees, so do all who have the same groups. */
export const anyoneLike = (reader: Reader): Reader =>
  reader && { id: "", sessionId: "", role: "member", groupIds: reader.groupIds };

/** The newest entries for `anyoneLike` a reader, newest first. */
export function readSharedEntries(
  db: Db,
  anyone: Reader,
  before: number,
  now: number,
): Promise<Entry[]> {
  return readerKeys(anyone)
    .map((key) => runOf(db, key, anyone, { after: -1, before }, now))
    .reduce((all, run) => all.union(run))
    .orderBy("sentAt", "desc")
    .limit(UNREAD_WINDOW)
    .execute();
}

/**
 * Finds, in no order, the entries that an account sees beyond the shared ones: those sent to it
 * alone, and those sent to a group about a request or ticket which it may open.
 */
export function ownEntriesFinder(db: Db): (account: Account, span: Span) => Promise<Entry[]> {
  type Asking = Span & Pick<Account, "id" | "groupIds"> & { now: number };
  const find = reusableQuery(db, ({ id, groupIds, now, ...span }: Asking, role: Role) => {
    const reader = { id, groupIds, role, sessionId: "" };
    return runOf(db, id, reader, span, now).unionAll(
      visibleEntries(db, reader, now)
        .where("notifications.userId", "is", null)
        .where("notifications.targetType", "in", PERSONAL_TARGETS)
        .where("notifications.sentAt", ">", span.after)
        .where("notifications.sentAt", "<", span.before),
    );
  });
  return ({ id, groupIds, role }, span) => find({ id, groupIds, now: Date.now(), ...span }, role);
}
