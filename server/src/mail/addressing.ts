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

/** Gives the next few hundred people their letter, in place of any from an earlier round. False if none lack one. */
export async function addressBatch(tx: Tx): Promise<boolean> {
  const mailing = await nextMailingToAddress(tx);
  if (!mailing) return false;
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
    .set({ addressedThrough: last, waiting: mailing.waiting + people.length })
    .where("postId", "=", postId)
    .execute();
  if (last === null) {
    await tx
      .deleteFrom("alertLetters")
      .where("postId", "=", postId)
      .where("round", "<", round)
      .execute();
  }
  return true;
}
