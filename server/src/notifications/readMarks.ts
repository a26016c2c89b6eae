import { reusableQuery } from "../db/reusableQuery";
import type { Db, Tx } from "../db/schema";
import type { Entry } from "./entries";

/** When the person read an entry, or null if they have not. */
type ReadAt = (entry: Entry) => number | null;

/** Finds what one person has read of `entries`, newest first. All before they registered is read. */
export function readMarksFinder(db: Db): (userId: string, entries: Entry[]) => Promise<ReadAt> {
  const find = reusableQuery(db, (asked: { userId: string; oldest: number; newest: number }) =>
    db
      .selectFrom("users")
      .leftJoin("inboxMarks", "inboxMarks.userId", "users.id")
      .leftJoin("notificationReads as reads", (join) =>
        join
          .onRef("reads.userId", "=", "users.id")
          .on("reads.sentAt", ">=", asked.oldest)
          .on("reads.sentAt", "<=", asked.newest),
      )
      .select([
        "users.createdAt",
        "inboxMarks.readThrough",
        "inboxMarks.readAt as allReadAt",
        "reads.sentAt",
        "reads.readAt",
      ])
      .where("users.id", "=", asked.userId),
  );

  return async (userId, entries) => {
    const [newest, oldest] = [entries[0]?.sentAt ?? 0, entries.at(-1)?.sentAt ?? 0];
    const rows = await find({ userId, oldest, newest }, "");
    const { createdAt = 0, readThrough, allReadAt = null } = rows[0] ?? {};
    const singly = new Map(rows.map((row) => [row.sentAt, row.readAt]));
    return ({ sentAt }) => {
      if (sentAt < createdAt) return createdAt;
      return singly.get(sentAt) ?? (sentAt <= (readThrough ?? 0) ? allReadAt : null);
    };
  };
}

export async function markRead(tx: Tx, userId: string, { id, sentAt }: Entry): Promise<void> {
  await tx
    .insertInto("notificationReads")
    .values({ userId, notificationId: id, sentAt, readAt: Date.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function markReadThrough(tx: Tx, userId: string, readThrough: number): Promise<void> {
  const mark = { readThrough, readAt: Date.now() };
  await tx
    .insertInto("inboxMarks")
    .values({ ...mark, userId })
    .onConflict((conflict) =>
      conflict.column("userId").doUpdateSet(mark).where("inboxMarks.readThrough", "<", readThrough),
    )
    .execute();
}
