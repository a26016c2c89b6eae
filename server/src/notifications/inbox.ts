import { type Page, UNREAD_WINDOW } from "@tribal-news/contract";
import { type SelectQueryBuilder, sql } from "kysely";
import { type Account, type Reader, readerKeys } from "../audience";
import { PAGE_LIMIT, type Position, toPage } from "../db/paging";
import type { Db, Tables } from "../db/schema";
import { targetVisibleTo } from "./visibility";

export interface Entry {
  id: string;
  sentAt: number;
}

interface Span {
  after?: number;
  before?: number;
  limit: number;
}

/** The newest that the reader may see, from each of their audiences' own short run of the index. */
function newestFor(db: Db, reader: Reader, span: Span): SelectQueryBuilder<Tables, never, Entry> {
  const isVisible = db
    .selectFrom("notifications")
    .select("notifications.id")
    .where("notifications.id", "=", sql.ref<string>("aimed.notificationId"))
    .where(targetVisibleTo(reader));
  const newest = db
    .selectFrom("notificationAudiences as aimed")
    .select(["aimed.notificationId as id", "aimed.sentAt"])
    .where("aimed.sentAt", ">", span.after ?? -1)
    .where("aimed.sentAt", "<", span.before ?? Number.MAX_SAFE_INTEGER)
    .where(isVisible, "is not", null)
    .orderBy("aimed.sentAt", "desc")
    .limit(span.limit);
  return readerKeys(reader)
    .map((key) => db.selectFrom(newest.where("aimed.audienceKey", "=", key).as("run")).selectAll())
    .reduce((all, run) => all.union(run))
    .orderBy("sentAt", "desc")
    .limit(span.limit) as SelectQueryBuilder<Tables, never, Entry>;
}

export async function inboxEntries(
  db: Db,
  reader: Reader,
  from: Position | null,
): Promise<Page<Entry>> {
  const rows = await newestFor(db, reader, { before: from?.at, limit: PAGE_LIMIT }).execute();
  return toPage(rows, ({ id, sentAt }) => ({ at: sentAt, id }));
}

export async function countUnread(db: Db, account: Account, readThrough: number): Promise<number> {
  const recent = newestFor(db, account, { after: readThrough, limit: UNREAD_WINDOW });
  const { unread } = await db
    .selectFrom(recent.as("recent"))
    .select((eb) => eb.fn.countAll<number>().as("unread"))
    .where(
      (eb) =>
        eb
          .selectFrom("notificationReads")
          .select("readAt")
          .where("userId", "=", account.id)
          .whereRef("notificationId", "=", "recent.id"),
      "is",
      null,
    )
    .executeTakeFirstOrThrow();
  return unread;
}

export function findEntry(db: Db, reader: Reader, id: string): Promise<Entry | undefined> {
  return db
    .selectFrom("notifications")
    .innerJoin("notificationAudiences as aimed", "aimed.notificationId", "notifications.id")
    .select(["notifications.id", "notifications.sentAt"])
    .where("notifications.id", "=", id)
    .where("aimed.audienceKey", "in", readerKeys(reader))
    .where(targetVisibleTo(reader))
    .executeTakeFirst();
}
