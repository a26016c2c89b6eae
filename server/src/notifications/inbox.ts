import { type Page, type Role, UNREAD_WINDOW } from "@tribal-news/contract";
import { type SelectQueryBuilder, sql } from "kysely";
import { type Account, type Reader, readerKeys } from "../audience";
import { PAGE_LIMIT, type Position, toPage } from "../db/paging";
import { reusableQuery } from "../db/reusableQuery";
import type { Db, Tables } from "../db/schema";
import { targetVisibleTo } from "./visibility";

export interface Entry {
  id: string;
  sentAt: number;
}

interface Span {
  now: number;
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
    .where(targetVisibleTo(reader, span.now));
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

/** A reader as a reusable query takes one: the role picks the query, and the rest are its values. */
type Asking = { id: string; groupIds: string[]; now: number; bound: number };
type Standing = Role | "guest";

const asReader = ({ id, groupIds }: Asking, role: Standing): Reader =>
  role === "guest" ? null : { id, groupIds, role, sessionId: "" };

const asking = (reader: Reader, bound: number): [Asking, Standing] => [
  { id: reader?.id ?? "", groupIds: reader?.groupIds ?? [], now: Date.now(), bound },
  reader?.role ?? "guest",
];

export interface InboxReader {
  page(reader: Reader, from: Position | null): Promise<Page<Entry>>;
  countUnread(account: Account, readThrough: number): Promise<number>;
}

export function inboxReader(db: Db): InboxReader {
  const page = reusableQuery(db, (who: Asking, role: Standing) =>
    newestFor(db, asReader(who, role), { now: who.now, before: who.bound, limit: PAGE_LIMIT }),
  );
  const unread = reusableQuery(db, (who: Asking, role: Standing) => {
    const span = { now: who.now, after: who.bound, limit: UNREAD_WINDOW };
    const readAt = db
      .selectFrom("notificationReads")
      .select("readAt")
      .where("userId", "=", who.id)
      .where("notificationId", "=", sql.ref<string>("recent.id"));
    return db
      .selectFrom(newestFor(db, asReader(who, role), span).as("recent"))
      .select((eb) => eb.fn.countAll<number>().as("count"))
      .where(readAt, "is", null);
  });
  return {
    async page(reader, from) {
      const rows = await page(...asking(reader, from?.at ?? Number.MAX_SAFE_INTEGER));
      return toPage(rows, ({ id, sentAt }) => ({ at: sentAt, id }));
    },
    countUnread: async (account, readThrough) =>
      (await unread(...asking(account, readThrough)))[0]?.count ?? 0,
  };
}

export function findEntry(db: Db, reader: Reader, id: string): Promise<Entry | undefined> {
  return db
    .selectFrom("notifications")
    .innerJoin("notificationAudiences as aimed", "aimed.notificationId", "notifications.id")
    .select(["notifications.id", "notifications.sentAt"])
    .where("notifications.id", "=", id)
    .where("aimed.audienceKey", "in", readerKeys(reader))
    .where(targetVisibleTo(reader, Date.now()))
    .executeTakeFirst();
}
