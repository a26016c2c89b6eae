import { DAY, MINUTE, type Post, SECOND } from "@tribal-news/contract";
import type { Db, Tables, Tx } from "../db/schema";
import type { LetterState } from "../db/tables/notifications";
import { loadPosts } from "../posts/queries";
import { addresseesOf } from "./addressing";

/** Longer than the mailer's timeouts together. A crashed server's letters are free again after it. */
const HOLD_TIME = 3 * MINUTE;
const FIRST_RETRY = 15 * SECOND;
const SLOWEST_RETRY = 5 * MINUTE;
const GIVE_UP_AFTER = 3 * DAY;

type DueLetter = Pick<Tables["alertLetters"], "postId" | "userId" | "round" | "attempts"> &
  Pick<Tables["alertMailings"], "queuedAt">;

export interface HeldLetter extends DueLetter {
  email: string;
  post: Post;
}

/** The most urgent letter that is due. One from an overtaken round never is. */
export function nextDueLetter(db: Db): Promise<DueLetter | undefined> {
  const now = Date.now();
  return db
    .selectFrom("alertLetters as letter")
    .innerJoin("alertMailings as mailing", (join) =>
      join
        .onRef("mailing.postId", "=", "letter.postId")
        .onRef("mailing.round", "=", "letter.round"),
    )
    .select(["letter.postId", "letter.userId", "letter.round", "attempts", "queuedAt"])
    .where("state", "=", "waiting")
    .where("dueAt", "<=", now)
    .where("heldUntil", "<=", now)
    .orderBy("letter.rank")
    .orderBy("dueAt")
    .limit(1)
    .executeTakeFirst();
}

/** Takes the next letter for this server alone, and drops on the way those that may no longer go. */
export async function holdNextLetter(tx: Tx): Promise<HeldLetter | null> {
  const letter = await nextDueLetter(tx);
  if (!letter) return null;
  const { postId, userId } = letter;
  const [post] = await loadPosts(tx, [postId]);
  const addressees = addresseesOf(tx, postId);
  const person = await addressees.select("email").where("id", "=", userId).executeTakeFirst();
  const isCurrent = post?.status === "published" && post.alert?.ending !== "expired";

  if (!isCurrent || !person) {
    await tx
      .deleteFrom("alertLetters")
      .where("postId", "=", postId)
      .where("state", "=", "waiting")
      .$if(isCurrent, (unsent) => unsent.where("userId", "not in", addressees.select("users.id")))
      .execute();
    return holdNextLetter(tx);
  }
  await tx
    .updateTable("alertLetters")
    .set({ heldUntil: Date.now() + HOLD_TIME })
    .where("postId", "=", postId)
    .where("userId", "=", userId)
    .execute();
  return { ...letter, post, email: person.email };
}

/** Records how a try went. `waiting` means that the letter is to be tried again later. */
export async function releaseLetter(tx: Tx, letter: HeldLetter, state: LetterState): Promise<void> {
  const now = Date.now();
  const isTooLate = state === "waiting" && now - letter.queuedAt > GIVE_UP_AFTER;
  const row = tx
    .updateTable("alertLetters")
    .where("postId", "=", letter.postId)
    .where("userId", "=", letter.userId);
  const { numUpdatedRows } = await row
    .set({
      state: isTooLate ? "failed" : state,
      attempts: letter.attempts + 1,
      dueAt: now + Math.min(FIRST_RETRY * 2 ** letter.attempts, SLOWEST_RETRY),
      heldUntil: 0,
    })
    .where("round", "=", letter.round)
    .executeTakeFirstOrThrow();
  // An update came meanwhile, and the row now stands for its letter.
  if (numUpdatedRows === 0n) await row.set({ heldUntil: 0 }).execute();
}
