import type { Db, Tx } from "../db/schema";
import type { Entry } from "./inbox";

export interface ReadMarks {
  /** Everything sent up to this instant is read. */
  readThrough: number;
  readAt(entry: Entry): number | null;
}

/** What one person has read, of `entries`. Whatever came before they registered counts as read. */
export async function loadReadMarks(db: Db, userId: string, entries: Entry[]): Promise<ReadMarks> {
  const rows = await db
    .selectFrom("users")
    .leftJoin("inboxMarks", "inboxMarks.userId", "users.id")
    .leftJoin("notificationReads as reads", (join) =>
      join
        .onRef("reads.userId", "=", "users.id")
        .on("reads.notificationId", "in", ["", ...entries.map(({ id }) => id)]),
    )
    .select([
      "users.createdAt",
      "inboxMarks.readThrough",
      "inboxMarks.readAt as allReadAt",
      "reads.notificationId",
      "reads.readAt",
    ])
    .where("users.id", "=", userId)
    .execute();
  const { createdAt = 0, readThrough, allReadAt = null } = rows[0] ?? {};
  const singly = new Map(rows.map((row) => [row.notificationId, row.readAt]));
  return {
    readThrough: Math.max(createdAt - 1, readThrough ?? 0),
    readAt({ id, sentAt }) {
      if (sentAt < createdAt) return createdAt;
      return singly.get(id) ?? (sentAt <= (readThrough ?? 0) ? allReadAt : null);
    },
  };
}

export async function markRead(tx: Tx, userId: string, notificationId: string): Promise<void> {
  await tx
    .insertInto("notificationReads")
    .values({ userId, notificationId, readAt: Date.now() })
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
