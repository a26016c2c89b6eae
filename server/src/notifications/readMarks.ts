import { reusableQuery } from "../db/reusableQuery";
import type { Db, Tx } from "../db/schema";
import type { Entry } from "./inbox";

export interface ReadMarks {
  /** Everything sent up to this instant is read. */
  readThrough: number;
  readAt(entry: Entry): number | null;
}

/** Finds what one person has read, of `entries`. Whatever came before they registered counts as read. */
export function readMarksFinder(
  db: Db,
): (userId: string, entries: { id: string }[]) => Promise<ReadMarks> {
  const find = reusableQuery(db, ({ userId, ids }: { userId: string; ids: string[] }) =>
    db
      .selectFrom("users")
      .leftJoin("inboxMarks", "inboxMarks.userId", "users.id")
      .leftJoin("notificationReads as reads", (join) =>
        join.onRef("reads.userId", "=", "users.id").on("reads.notificationId", "in", ["", ...ids]),
      )
      .select([
        "users.createdAt",
        "inboxMarks.readThrough",
        "inboxMarks.readAt as allReadAt",
        "reads.notificationId",
        "reads.readAt",
      ])
      .where("users.id", "=", userId),
  );

  return async (userId, entries) => {
    const rows = await find({ userId, ids: entries.map(({ id }) => id) }, "");
    const { createdAt = 0, readThrough, allReadAt = null } = rows[0] ?? {};
    const singly = new Map(rows.map((row) => [row.notificationId, row.readAt]));
    return {
      readThrough: Math.max(createdAt - 1, readThrough ?? 0),
      readAt({ id, sentAt }) {
        if (sentAt < createdAt) return createdAt;
        return singly.get(id) ?? (sentAt <= (readThrough ?? 0) ? allReadAt : null);
      },
    };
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
