import type { Delivery } from "@tribal-news/contract";
import type { Db, Tables, Tx } from "../db/schema";
import type { LetterState } from "../db/tables/notifications";
import { addresseesOf } from "./addressing";

export async function countLetterDone(
  tx: Tx,
  { postId, round }: Pick<Tables["alertLetters"], "postId" | "round">,
  state: Exclude<LetterState, "waiting">,
): Promise<void> {
  await tx
    .updateTable("alertMailings")
    .set((eb) => ({ waiting: eb("waiting", "-", 1), [state]: eb(state, "+", 1) }))
    .where("postId", "=", postId)
    .where("round", "=", round)
    .execute();
}

/** Call after deleting letters that were waiting. */
export async function recountWaiting(tx: Tx, postId: string): Promise<void> {
  await tx
    .updateTable("alertMailings")
    .set("waiting", (eb) =>
      eb
        .selectFrom("alertLetters")
        .select(eb.fn.countAll<number>().as("count"))
        .where("alertLetters.postId", "=", postId)
        .whereRef("alertLetters.round", "=", "alertMailings.round")
        .where("state", "=", "waiting"),
    )
    .where("postId", "=", postId)
    .execute();
}

/** Drops a person's unsent letters. Those already sent stay in the totals. */
export async function forgetPerson(tx: Tx, userId: string): Promise<void> {
  const dropped = await tx
    .deleteFrom("alertLetters")
    .where("userId", "=", userId)
    .returning(["postId", "state"])
    .execute();
  for (const { postId, state } of dropped)
    if (state === "waiting") await recountWaiting(tx, postId);
}

/** The counts for an alert's latest round. Those not yet given a letter count as waiting. */
export async function countDelivery(
  db: Db,
  postId: string,
): Promise<Omit<Delivery, "mailDelivers">> {
  const mailing = await db
    .selectFrom("alertMailings")
    .selectAll()
    .where("postId", "=", postId)
    .executeTakeFirst();
  if (!mailing) return { addressed: 0, mailed: 0, waiting: 0, failed: 0 };

  const { mailed, filed, failed, addressedThrough } = mailing;
  let { waiting } = mailing;
  if (addressedThrough !== null) {
    const rest = await addresseesOf(db, postId)
      .select((eb) => eb.fn.countAll<number>().as("count"))
      .where("users.id", ">", addressedThrough)
      .executeTakeFirstOrThrow();
    waiting += rest.count;
  }
  return { addressed: waiting + mailed + filed + failed, mailed, waiting, failed };
}
