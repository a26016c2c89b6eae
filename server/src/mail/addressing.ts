import type { Delivery } from "@tribal-news/contract";
import type { SelectQueryBuilder } from "kysely";
import { EVERYONE } from "../audience";
import type { Db, Tables, Tx } from "../db/schema";

const BATCH_SIZE = 500;

/** The accounts in a post's present audience. */
export function addresseesOf(db: Db, postId: string): SelectQueryBuilder<Tables, "users", object> {
  const keys = db.selectFrom("postAudiences").select("audienceKey").where("postId", "=", postId);
  return db
    .selectFrom("users")
    .where((eb) =>
      eb.or([
        eb.exists(keys.where("audienceKey", "=", EVERYONE)),
        eb(
          eb
            .selectFrom("memberships")
            .select("groupId")
            .whereRef("memberships.userId", "=", "users.id")
            .where("groupId", "in", keys)
            .limit(1),
          "is not",
          null,
        ),
      ]),
    );
}

export function nextMailingToAddress(db: Db): Promise<Tables["alertMailings"] | undefined> {
  return db
    .selectFrom("alertMailings")
    .selectAll()
    .where("addressedThrough", "is not", null)
    .orderBy("rank")
    .limit(1)
    .executeTakeFirst();
}

/** Gives the next few hundred people their letter, in place of any from an earlier round. */
export async function addressBatch(tx: Tx): Promise<void> {
  const mailing = await nextMailingToAddress(tx);
  if (!mailing) return;
  const { postId, round, rank, addressedThrough } = mailing;
  const people = await addresseesOf(tx, postId)
    .select("users.id")
    .where("users.id", ">", addressedThrough ?? "")
    .orderBy("users.id")
    .limit(BATCH_SIZE)
    .execute();

  // `heldUntil` is kept, so a new letter cannot pass an older one that is still on its way.
  const fresh = { round, rank, state: "waiting", attempts: 0, dueAt: Date.now() } as const;
  if (people.length > 0) {
    await tx
      .insertInto("alertLetters")
      .values(people.map(({ id }) => ({ ...fresh, postId, userId: id, heldUntil: 0 })))
      .onConflict((conflict) => conflict.columns(["postId", "userId"]).doUpdateSet(fresh))
      .execute();
  }

  const last = people[BATCH_SIZE - 1]?.id ?? null;
  await tx
    .updateTable("alertMailings")
    .set({ addressedThrough: last })
    .where("postId", "=", postId)
    .execute();
  if (last === null) {
    await tx
      .deleteFrom("alertLetters")
      .where("postId", "=", postId)
      .where("round", "<", round)
      .execute();
  }
}

/** The counts for an alert's latest round. Those not yet given a letter count as waiting. */
export async function countDelivery(
  tx: Tx,
  postId: string,
): Promise<Omit<Delivery, "mailDelivers">> {
  const mailing = await tx
    .selectFrom("alertMailings")
    .selectAll()
    .where("postId", "=", postId)
    .executeTakeFirst();
  const states = await tx
    .selectFrom("alertLetters")
    .where("postId", "=", postId)
    .where("round", "=", mailing?.round ?? 0)
    .select((eb) => ["state", eb.fn.countAll<number>().as("count")])
    .groupBy("state")
    .execute();
  const counts = { waiting: 0, mailed: 0, filed: 0, failed: 0 };
  for (const { state, count } of states) counts[state] = count;

  if (typeof mailing?.addressedThrough === "string") {
    const rest = await addresseesOf(tx, postId)
      .select((eb) => eb.fn.countAll<number>().as("count"))
      .where("users.id", ">", mailing.addressedThrough)
      .executeTakeFirstOrThrow();
    counts.waiting += rest.count;
  }
  const { waiting, mailed, filed, failed } = counts;
  return { addressed: waiting + mailed + filed + failed, mailed, waiting, failed };
}
