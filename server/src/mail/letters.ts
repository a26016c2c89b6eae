import { DAY, MINUTE, type Post, SECOND } from "@tribal-news/contract";
import type { Db, Tables, Tx } from "../db/schema";
import type { LetterState } from "../db/tables/notifications";
import { loadPosts } from "../posts/queries";
import { addresseesOf } from "./addressing";
import { countLetterDone, recountWaiting } from "./counts";
import { LONGEST_SEND } from "./mailer";

/** A crashed server's letters are free again after this. */
const HOLD_TIME = LONGEST_SEND + 10 * SECOND;
const FIRST_RETRY = 15 * SECOND;
const SLOWEST_RETRY = 5 * MINUTE;
const GIVE_UP_AFTER = 3 * DAY;

type DueLetter = Pick<Tables["alertLetters"], "postId" | "userId" | "round" | "attempts"> &
  Pick<Tables["alertMailings"], "queuedAt">;

export interface HeldLetter extends DueLetter {
  email: string;
  post: Post;
}

/** The most urgent letters that are due. One from an overtaken round never is. */
export function dueLetters(db: Db, count: number): Promise<DueLetter[]> {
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
    .limit(count)
    .execute();
}

/** Takes the next letters for this server alone, and drops on the way those that may no longer go. */
export async function holdLetters(tx: Tx, count: number): Promise<HeldLetter[]> {
  const due = count > 0 ? await dueLetters(tx, count) : [];
  const postId = due[0]?.postId;
  if (!postId) return [];
  const letters = due.filter((letter) => letter.postId === postId);
  const userIds = letters.map(({ userId }) => userId);
  const [post] = await loadPosts(tx, [postId]);
  const addressees = addresseesOf(tx, postId);
  const people = await addressees.select(["id", "email"]).where("id", "in", userIds).execute();
  const isCurrent = post?.status === "published" && post.alert?.ending !== "expired";

  if (!isCurrent || people.length < letters.length) {
    await tx
      .deleteFrom("alertLetters")
      .where("postId", "=", postId)
      .where("state", "=", "waiting")
      .$if(isCurrent, (unsent) => unsent.where("userId", "not in", addressees.select("users.id")))
      .execute();
    await recountWaiting(tx, postId);
    return holdLetters(tx, count);
  }
  await tx
    .updateTable("alertLetters")
    .set({ heldUntil: Date.now() + HOLD_TIME })
    .where("postId", "=", postId)
    .where("userId", "in", userIds)
    .execute();
  const held = letters.flatMap((letter) =>
    people
      .filter(({ id }) => id === letter.userId)
      .map(({ email }) => ({ ...letter, post, email })),
  );
  // The rest of those that are due belong to other alerts.
  return [...held, ...(await holdLetters(tx, due.length - held.length))];
}

/** Records how a try went. `waiting` means that the letter is to be tried again later. */
export async function releaseLetter(tx: Tx, letter: HeldLetter, went: LetterState): Promise<void> {
  const now = Date.now();
  const state = went === "waiting" && now - letter.queuedAt > GIVE_UP_AFTER ? "failed" : went;
  const row = tx
    .updateTable("alertLetters")
    .where("postId", "=", letter.postId)
    .where("userId", "=", letter.userId);
  const { numUpdatedRows } = await row
    .set({
      state,
      attempts: letter.attempts + 1,
      dueAt: now + Math.min(FIRST_RETRY * 2 ** letter.attempts, SLOWEST_RETRY),
      heldUntil: 0,
    })
    .where("round", "=", letter.round)
    .where("attempts", "=", letter.attempts)
    .executeTakeFirstOrThrow();
  // An update came meanwhile, and the row now stands for its letter.
  if (numUpdatedRows === 0n) await row.set({ heldUntil: 0 }).execute();
  else if (state !== "waiting") await countLetterDone(tx, letter, state);
}
